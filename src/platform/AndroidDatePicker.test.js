import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = { mode: 'time', value: new Date('2030-01-05T22:00:00Z'), timeZone: 'Asia/Tokyo' };

beforeEach(() => jest.clearAllMocks());

it('opens the dialog in the given time zone', () => {
  render(<AndroidDatePicker {...PROPS} />);

  expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
    mode: 'time',
    timeZoneName: 'Asia/Tokyo',
  });
});

it('does not reopen the dialog when its handlers change', () => {
  render(<AndroidDatePicker {...PROPS} onConfirm={jest.fn()} />);

  screen.rerender(<AndroidDatePicker {...PROPS} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('confirms with the selected date', () => {
  const onConfirm = jest.fn();
  const selectedDate = new Date('2030-01-05T23:30:00Z');
  render(<AndroidDatePicker {...PROPS} onConfirm={onConfirm} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, selectedDate);

  expect(onConfirm).toHaveBeenCalledWith(selectedDate);
});
