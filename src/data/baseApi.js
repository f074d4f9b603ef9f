import { createApi, defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

const UNUSED_DATA_RETENTION_S = 600;

export function computeCacheKey({ endpointName, queryArgs = {} }) {
  return defaultSerializeQueryArgs({ endpointName, queryArgs });
}

/** The API without endpoints. Import `api` from api.js, which adds them. */
export const baseApi = createApi({
  baseQuery,
  serializeQueryArgs: computeCacheKey,
  keepUnusedDataFor: UNUSED_DATA_RETENTION_S,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
