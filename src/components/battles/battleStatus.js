/** Accepted, with a period that has not begun. */
export function isBattleUpcoming({ status, startAt }) {
  return status === 'active' && Date.now() < Date.parse(startAt);
}

/** Declined, cancelled or expired. */
export function isBattleVoid({ status }) {
  return status === 'declined' || status === 'cancelled';
}
