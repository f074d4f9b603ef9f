import { useEffect, useState } from 'react';
import { useIsOffline } from './useIsOffline';

const OFFLINE_ERROR = { status: null, code: 'NETWORK_UNREACHABLE', message: null };

/**
 * Posts `body` whenever its identity changes, and reports in the shape of a query result. `data`
 * keeps the previous body's response until the next one arrives; `currentData` does not.
 * A request that has not succeeded is sent again on reconnection.
 *
 * @param {object} endpoint A mutation of `api.endpoints`.
 * @param {object | null} body Memoized by the caller. Null sends nothing.
 * @param {string} [id] The operation's path parameter, which must not change.
 */
export function usePostResult(endpoint, body, id) {
  const isOffline = useIsOffline();
  const [sendPost, latestPost] = endpoint.useMutation();
  const [previousData, setPreviousData] = useState();

  const currentPost = latestPost.originalArgs?.body === body ? latestPost : {};
  const needsResponse = Boolean(body) && !currentPost.data;
  const error = currentPost.error ?? (needsResponse && isOffline ? OFFLINE_ERROR : undefined);
  const data = body && !error ? (currentPost.data ?? previousData) : undefined;
  if (data !== previousData) {
    setPreviousData(data);
  }

  useEffect(() => {
    if (needsResponse && !isOffline) {
      sendPost({ id, body });
    }
  }, [sendPost, id, body, needsResponse, isOffline]);

  return {
    data,
    currentData: currentPost.data,
    error,
    isFetching: needsResponse && !error,
    refetch: () => sendPost({ id, body }),
  };
}
