import { useEffect, useRef, useState } from 'react';
import { useAccountValue } from '../../data/useAccountValue';
import { omitCoordinates, useDraftFileWriter } from './draftFile';

/**
 * Stores the wizard's state as the account's draft on every change, once the title, description or
 * step differs from `initialDraft`.
 */
export function useSavedDraft({ step, values, route }, initialDraft) {
  const [storedDraft, setStoredDraft] = useAccountValue('rideDraft');
  const [isUnconfirmed, setIsUnconfirmed] = useState(initialDraft.isUnconfirmed);
  const isErased = useRef(false);
  useDraftFileWriter(route.editor.sources.upload, initialDraft);

  const { rideId } = initialDraft;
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
        route: { mode, routeIds, sources: omitCoordinates(sources) },
        rideId,
        isUnconfirmed,
      });
    }
  }, [isSaved, setStoredDraft, step.name, values, mode, routeIds, sources, rideId, isUnconfirmed]);

  function eraseDraft() {
    isErased.current = true;
    setStoredDraft(null);
  }

  return { isSaved, eraseDraft, rideId, isUnconfirmed, setIsUnconfirmed };
}
