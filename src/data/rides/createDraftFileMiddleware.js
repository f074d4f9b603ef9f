import { createListenerMiddleware } from '@reduxjs/toolkit';

function listIdsOfDraftsWithFile({ accountData }) {
  return Object.values(accountData.valuesByAccountId)
    .filter(({ rideDraft }) => rideDraft?.route.sources.upload)
    .map(({ rideDraft }) => rideDraft.rideId);
}

/** Deletes a ride draft's file when the draft is erased, or no longer has an uploaded route. */
export function createDraftFileMiddleware(fileSystem) {
  const { middleware, startListening } = createListenerMiddleware();
  startListening({
    predicate: (_action, state, previousState) => state.accountData !== previousState.accountData,
    effect: async (_action, { getState, getOriginalState }) => {
      const keptIds = listIdsOfDraftsWithFile(getState());
      const unusedIds = listIdsOfDraftsWithFile(getOriginalState()).filter(
        id => !keptIds.includes(id),
      );
      await Promise.all(unusedIds.map(id => fileSystem.deleteDraftFile(id)));
    },
  });
  return middleware;
}
