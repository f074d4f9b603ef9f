/** A dialog stands in for the calendar's editor. */
export const calendar = {
  async openEventEditor(event) {
    window.alert(Object.values(event).join('\n'));
    return true;
  },
};
