import { generatedApi } from './generated/endpoints';
import { OPERATIONS } from './generated/operations';
import { listInvalidatedTags } from './invalidatedTags';

export * from './generated/hooks';

function enhanceDefinition(definition, operationId) {
  const { method, tag } = OPERATIONS[operationId];
  const buildRequest = definition.query;
  definition.query = (args = {}) => ({ ...buildRequest(args), args, tag });
  if (method !== 'get') {
    definition.invalidatesTags = listInvalidatedTags({ operationId, tag });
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
