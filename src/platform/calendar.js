import { NativeModules } from 'react-native';

export const calendar = {
  /**
   * Opens the calendar's editor, where the rider saves or discards the event. Resolves to false
   * without a calendar app or, before iOS 17, without access to it.
   */
  openEventEditor({ title, location, notes, startAt, endAt }) {
    return NativeModules.CalendarEditor.openEditor({
      title,
      location,
      notes,
      startMs: Date.parse(startAt),
      endMs: Date.parse(endAt),
    });
  },
};
