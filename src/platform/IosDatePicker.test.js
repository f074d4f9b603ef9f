import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';
import { IosDatePicker } from './IosDatePicker';

const SELECTED_DATE = new Date('2030-01-12T22:00:00Z');

async function selectDate() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const value = new Date('2030-01-05T22:00:00Z');
  await renderScreen(() => <IosDatePicker mode="date" title="Date" value={value} {...handlers} />);
  fireEvent(screen.getByTestId('date-picker'), 'change', {
    nativeEvent: { timestamp: SELECTED_DATE.getTime() },
  });
  return handlers;
}

it('confirms the selected date on Done', async () => {
  const { onConfirm } = await selectDate();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

it('discards the selected date on Close', async () => {
  const { onConfirm, onCancel } = await selectDate();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  await waitFor(() => expect(onCancel).toHaveBeenCalled());
  expect(onConfirm).not.toHaveBeenCalled();
});
