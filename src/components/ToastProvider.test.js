import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useToast } from '../data/useToast';
import { Button } from './Button';
import { ToastProvider } from './ToastProvider';

function triggerToast(callToastAction) {
  function Trigger() {
    const toastActions = useToast();
    return <Button label="Trigger" onPress={() => callToastAction(toastActions)} />;
  }
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
      <ToastProvider>
        <Trigger />
      </ToastProvider>
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByText('Trigger'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('removes a toast after its timeout', () => {
  triggerToast(({ showToast }) => showToast('Ride saved'));
  const toast = screen.getByText('Ride saved');

  act(() => jest.runOnlyPendingTimers());

  expect(toast).not.toBeOnTheScreen();
});

it('offers Retry after a request timeout', () => {
  const onRetry = jest.fn();
  triggerToast(({ showErrorToast }) => showErrorToast({ status: null, code: 'TIMEOUT' }, onRetry));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onRetry).toHaveBeenCalledTimes(1);
});

it('shows a refusal without Retry', () => {
  const refusal = { status: 409, code: 'RIDE_FULL', message: 'This ride is full.' };

  triggerToast(({ showErrorToast }) => showErrorToast(refusal, jest.fn()));

  expect(screen.getByText('This ride is full.')).toBeVisible();
  expect(screen.queryByText('Retry')).toBeNull();
});
