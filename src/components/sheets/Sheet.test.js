import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Modal } from 'react-native';
import { renderScreen } from '../../../test/renderScreen';
import { navigationRef } from '../../navigation/navigationRef';
import { revealFocusedInput } from '../screen/revealFocusedInput';
import { Sheet } from './Sheet';

jest.mock('../screen/revealFocusedInput');

async function renderSheet() {
  const onClose = jest.fn();
  await renderScreen(() => <Sheet isVisible title="Units" onClose={onClose} />);
  return onClose;
}

it('closes on the Android back button', async () => {
  const onClose = await renderSheet();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

it('closes when another screen opens above its own', async () => {
  const onClose = await renderSheet();

  act(() => navigationRef.navigate('Previous'));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('dismisses a keyboard that is already open', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('reveals the focused input when the keyboard opens', async () => {
  await renderSheet();

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(revealFocusedInput).toHaveBeenCalledTimes(1);
});
