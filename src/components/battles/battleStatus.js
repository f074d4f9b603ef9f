/** Accepted, with a period that has not begun. */
export function isBattleUpcoming({ status, startAt }) {
  return status === 'active' && Date.now() < Date.parse(startAt);
}

/** Declined, cancelled or expired. */
export function isBattleVoid({ status }) {
  return status === 'declined' || status === 'cancelled';
}

/** Whether a manual entry that starts at `startedAt` would count, if it were saved now. */
export function acceptsManualEntry({ startAt, endAt, outcome, isRecordedOnly }, startedAt) {
  const isOpen = !outcome && Date.now() < Date.parse(endAt);
  return isOpen && !isRecordedOnly && Date.parse(startAt) <= Date.parse(startedAt);
}
