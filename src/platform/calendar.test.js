import { NativeModules } from 'react-native';
import { calendar } from './calendar';

it('passes the times to the native module in milliseconds', () => {
  NativeModules.CalendarEditor = { openEditor: jest.fn() };
  const texts = { title: 'Coast loop', location: 'Zushi Station', notes: '' };

  calendar.openEventEditor({
    ...texts,
    startAt: '1970-01-01T00:00:01.000Z',
    endAt: '1970-01-01T00:01:00.000Z',
  });

  expect(NativeModules.CalendarEditor.openEditor).toHaveBeenCalledWith({
    ...texts,
    startMs: 1000,
    endMs: 60_000,
  });
});
