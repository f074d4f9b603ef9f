import { useRef, useState } from 'react';
import { api } from '../../data/api';
import { isRefusal } from '../../data/sendRequest';
import { useToast } from '../../data/useToast';

const KEY_REUSED_CODE = 'IDEMPOTENCY_KEY_REUSED';

/**
 * Publishes a draft at most once. Every attempt carries the draft's one idempotency key, so a
 * retry, even after a restart, gets the first result. If the organiser changed the draft after a
 * lost response, the server refuses the key; replaying `unconfirmedBodies` then finds the
 * published ride, and the changes are applied to it.
 *
 * @param {object} draft The result of `useSavedDraft`.
 */
export function usePublishRide(
  { idempotencyKey, unconfirmedBodies, setUnconfirmedBodies },
  { onSuccess, onError },
) {
  const { showErrorToast } = useToast();
  const [createRide] = api.endpoints.createRide.useMutation();
  const [updateRide] = api.endpoints.updateRide.useMutation();
  const [inviteRiders] = api.endpoints.inviteRiders.useMutation();
  const [isPublishing, setIsPublishing] = useState(false);
  // A second tap can arrive before the button renders as busy.
  const isLocked = useRef(false);

  async function applyChanges(ride, { inviteeIds, ...fields }) {
    let { error } = await updateRide({ id: ride.id, body: fields });
    if (!error && inviteeIds.length > 0) {
      ({ error } = await inviteRiders({ id: ride.id, body: { inviteeIds } }));
    }
    if (error && !isRefusal(error)) {
      return { error };
    }
    if (error) {
      showErrorToast(error);
    }
    return { data: ride };
  }

  async function sendRide(body) {
    const result = await createRide({ body, idempotencyKey });
    if (result.error?.code !== KEY_REUSED_CODE) {
      return result;
    }
    for (const earlierBody of unconfirmedBodies) {
      const replay = await createRide({ body: earlierBody, idempotencyKey });
      if (replay.error?.code !== KEY_REUSED_CODE) {
        return replay.error ? replay : applyChanges(replay.data, body);
      }
    }
    return result;
  }

  async function publishRide(body) {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsPublishing(true);
    setUnconfirmedBodies([...unconfirmedBodies, body]);
    const { data: ride, error } = await sendRide(body);
    if (!error) {
      onSuccess(ride);
      return;
    }
    if (isRefusal(error)) {
      setUnconfirmedBodies(unconfirmedBodies);
    }
    isLocked.current = false;
    setIsPublishing(false);
    onError(error);
  }

  return { publishRide, isPublishing };
}
