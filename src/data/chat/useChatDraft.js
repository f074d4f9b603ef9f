import { useDispatch, useSelector } from 'react-redux';
import { saveDraft, selectDraftText } from './chatDrafts';

/** Like `useState`, for the text that the rider has typed in a chat and not sent. */
export function useChatDraft(rideId) {
  const dispatch = useDispatch();
  const draft = useSelector(state => selectDraftText(state, rideId));

  return [draft, text => dispatch(saveDraft({ rideId, text }))];
}
