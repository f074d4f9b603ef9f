import { generatedApi } from './generated/endpoints';
import { OPERATIONS } from './generated/operations';
import { listHomeTags } from './homeReads';
import { listInvalidatedTags } from './invalidatedTags';

export * from './generated/hooks';

function enhanceDefinition(definition, operationId) {
  const { method, tag } = OPERATIONS[operationId];
  const buildRequest = definition.query;
  definition.query = (args = {}) => ({ ...buildRequest(args), args, tag });
  // An exported file is written out at once, and can be too large to keep in memory.
  if (operationId.startsWith('export')) {
    definition.keepUnusedDataFor = 0;
  }
  if (operationId === 'getHome') {
    definition.providesTags = listHomeTags;
  }
  // No write changes the content of a photo id.
  if (operationId === 'getPhoto') {
    definition.providesTags = [];
  }
  if (method !== 'get') {
    definition.invalidatesTags = (_result, _error, args) =>
      args?.skipsInvalidation ? [] : listInvalidatedTags(operationId);
  }
}

export const api = generatedApi.enhanceEndpoints({
  endpoints: Object.fromEntries(
    Object.keys(OPERATIONS).map(operationId => [
      operationId,
      definition => enhanceDefinition(definition, operationId),
    ]),
  ),
});

/** Dispatch this once after a batch of writes that each passed `skipsInvalidation`. */
export function invalidateAfterWrite(operationId) {
  return api.util.invalidateTags(listInvalidatedTags(operationId));
}
