import { useRef, useState } from 'react';
import { api } from '../../data/api';
import { isRefusal } from '../../data/apiErrors';
import { useToast } from '../../data/useToast';

/**
 * Publishes a draft under its `rideId`. If an earlier attempt, whose response was lost, has already
 * published it, the draft's current fields are saved to that ride. `onSuccess` receives its id.
 *
 * @param {object} draft The result of `useSavedDraft`.
 */
export function usePublishRide(
  { rideId, isUnconfirmed, setIsUnconfirmed },
  { onSuccess, onError },
) {
  const { showErrorToast } = useToast();
  const [createRide] = api.endpoints.createRide.useMutation();
  const [updateRide] = api.endpoints.updateRide.useMutation();
  const [inviteRiders] = api.endpoints.inviteRiders.useMutation();
  const [isPublishing, setIsPublishing] = useState(false);
  // A second tap can arrive before the button renders as busy.
  const isLocked = useRef(false);

  async function applyChanges(id, { inviteeIds, ...fields }) {
    let { error } = await updateRide({ id, body: { ...fields, scope: 'series' } });
    if (!error && inviteeIds.length > 0) {
      ({ error } = await inviteRiders({ id, body: { inviteeIds } }));
    }
    if (error && !isRefusal(error)) {
      return { error };
    }
    if (error) {
      showErrorToast(error);
    }
    return { data: { id } };
  }

  async function sendRide(body) {
    const result = await createRide({ body: { ...body, id: rideId } });
    const isPublished = result.error?.code === 'RIDE_ALREADY_PUBLISHED';
    return isPublished ? applyChanges(result.error.conflictingId, body) : result;
  }

  async function publishRide(body) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsPublishing(true);
    setIsUnconfirmed(true);
    const { data, error } = await sendRide(body);
    if (!error) {
      onSuccess(data.id);
      return;
    }
    if (isRefusal(error)) {
      setIsUnconfirmed(isUnconfirmed);
    }
    isLocked.current = false;
    setIsPublishing(false);
    onError(error);
  }

  return { publishRide, isPublishing };
}
