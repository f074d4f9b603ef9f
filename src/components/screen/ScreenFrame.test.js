import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { ScreenFrame } from './ScreenFrame';

function getNativeStatusBarStyle() {
  const nativeScreens = screen.UNSAFE_root.findAll(({ props }) => props.statusBarStyle);
  return nativeScreens.at(-1).props.statusBarStyle;
}

it('asks for a light status bar over a dark top', async () => {
  await renderScreen(() => <ScreenFrame hasDarkTop />);

  expect(getNativeStatusBarStyle()).toBe('light');
});

it('asks for a dark status bar over a tab', async () => {
  await renderApp();

  expect(getNativeStatusBarStyle()).toBe('dark');
});
