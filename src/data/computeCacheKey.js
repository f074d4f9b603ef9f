import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react';

export function computeCacheKey({ endpointName, queryArgs = {} }) {
  return defaultSerializeQueryArgs({ endpointName, queryArgs });
}
