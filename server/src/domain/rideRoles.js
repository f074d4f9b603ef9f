export const ACTIVE_PARTICIPANT_STATES = ['invited', 'joined'];
/** A rider who declined the invitation or was removed also has the state `left`. */
export const PARTICIPANT_STATES = [...ACTIVE_PARTICIPANT_STATES, 'left'];

export function isOrganiser(ride, userId) {
  return ride.organiserId === userId;
}

export function isActiveState(participantState) {
  return ACTIVE_PARTICIPANT_STATES.includes(participantState);
}

export function isJoinedState(participantState) {
  return participantState === 'joined';
}

/** True for an invitee who declined, or who joined and then left. */
export function hasDeclined({ state, invitedAt, removedAt }) {
  return state === 'left' && Boolean(invitedAt) && !removedAt;
}
