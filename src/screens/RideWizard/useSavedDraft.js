import { useEffect, useRef, useState } from 'react';
import { v4 as generateUuid } from 'uuid';
import { useAccountValue } from '../../data/useAccountValue';

/**
 * Stores the wizard's state as the account's draft on every change, from the first thing that the
 * organiser types or confirms. A stored draft also has its `idempotencyKey` and
 * `unconfirmedBodies`; see usePublishRide.
 */
export function useSavedDraft({ step, values, route }, initialDraft) {
  const [storedDraft, setStoredDraft] = useAccountValue('rideDraft');
  const [idempotencyKey] = useState(() => initialDraft.idempotencyKey ?? generateUuid());
  const [unconfirmedBodies, setUnconfirmedBodies] = useState(initialDraft.unconfirmedBodies ?? []);
  const isErased = useRef(false);

  const { routeIds } = route;
  const { mode, sources } = route.editor;
  const isSaved =
    storedDraft !== null ||
    step.name !== initialDraft.stepName ||
    values.title !== initialDraft.values.title ||
    values.description !== initialDraft.values.description;

  useEffect(() => {
    if (isSaved && !isErased.current) {
      setStoredDraft({
        stepName: step.name,
        values,
        route: { mode, routeIds, sources: { ...sources, upload: null } },
        idempotencyKey,
        unconfirmedBodies,
      });
    }
  }, [
    isSaved,
    setStoredDraft,
    step.name,
    values,
    mode,
    routeIds,
    sources,
    idempotencyKey,
    unconfirmedBodies,
  ]);

  function eraseDraft() {
    isErased.current = true;
    setStoredDraft(null);
  }

  return { isSaved, eraseDraft, idempotencyKey, unconfirmedBodies, setUnconfirmedBodies };
}
