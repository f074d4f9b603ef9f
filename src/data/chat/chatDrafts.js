import { selectOwnValue, updateOwnValue } from '../accountDataSlice';

/** In UTF-16 code units. It exceeds the limit of a message, so that pasted text can be shortened. */
export const MAX_DRAFT_LENGTH = 5000;
const MAX_DRAFT_COUNT = 20;

export function selectDraftText(state, rideId) {
  return selectOwnValue(state, 'chatDrafts').find(draft => draft.rideId === rideId)?.text ?? '';
}

/** An empty `text` deletes the draft. */
export function saveDraft({ rideId, text }) {
  return updateOwnValue('chatDrafts', drafts => {
    const otherDrafts = drafts.filter(draft => draft.rideId !== rideId);
    return text ? [{ rideId, text }, ...otherDrafts].slice(0, MAX_DRAFT_COUNT) : otherDrafts;
  });
}

/** Adds `text` on a new line, after whatever the rider has typed. */
export function appendToDraft({ rideId, text }) {
  return (dispatch, getState) => {
    const lines = [selectDraftText(getState(), rideId), text];
    dispatch(saveDraft({ rideId, text: lines.filter(Boolean).join('\n') }));
  };
}
