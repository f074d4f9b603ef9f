import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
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
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const [response, setResponse] = useState(null);
  const [failure, setFailure] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  const currentData = body && response?.body === body ? response.data : undefined;
  const needsResponse = Boolean(body) && !currentData;

  useEffect(() => {
    if (!body) {
      setResponse(null);
    }
    if (!needsResponse || isOffline) {
      return undefined;
    }
    let isSuperseded = false;
    setFailure(null);
    dispatch(endpoint.initiate({ id, body }, { track: false })).then(({ data, error }) => {
      if (!isSuperseded) {
        setResponse(error ? null : { body, data });
        setFailure(error ? { body, error } : null);
      }
    });
    return () => {
      isSuperseded = true;
    };
  }, [dispatch, endpoint, id, body, needsResponse, isOffline, retryCount]);

  const requestError = failure?.body === body ? failure.error : undefined;
  const error = needsResponse && isOffline ? (requestError ?? OFFLINE_ERROR) : requestError;

  return {
    data: body && !error ? response?.data : undefined,
    currentData,
    error,
    isFetching: needsResponse && !error,
    refetch: () => setRetryCount(count => count + 1),
  };
}
