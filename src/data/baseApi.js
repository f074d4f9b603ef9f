import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';
import { computeCacheKey } from './computeCacheKey';

const UNUSED_DATA_RETENTION_S = 600;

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
