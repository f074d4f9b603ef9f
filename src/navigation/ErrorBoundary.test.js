import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import { Text } from '../components/Text';
import { ErrorBoundary } from './ErrorBoundary';

it('offers Retry after a render error, and renders its children again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  await renderScreen(() => (
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>
  ));

  shouldThrow = false;
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
