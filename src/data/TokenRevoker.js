import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as generateUuid } from 'uuid';
import { sendRequest } from './sendRequest';
import { selectToken } from './sessionSlice';
import { useIsOffline } from './useIsOffline';

const RETRY_DELAY_MS = 30_000;

async function revokeToken(httpClient, token) {
  const { error } = await sendRequest(httpClient, {
    url: '/v1/auth/sessions/current',
    method: 'DELETE',
    headers: { Authorization: `Bearer ${token}`, 'Idempotency-Key': generateUuid() },
  });
  return { isRevoked: !error || error.code === 'UNAUTHENTICATED' };
}

/** Resolves to whether the server has revoked every signed-out token. */
function revokeSignedOutTokens() {
  return async (_dispatch, _getState, { httpClient, secureStorage }) => {
    for (const token of await secureStorage.getSignedOutTokens()) {
      const { isRevoked } = await revokeToken(httpClient, token);
      if (!isRevoked) {
        return false;
      }
      // Another sign-out may have added a token during the request.
      const tokens = await secureStorage.getSignedOutTokens();
      await secureStorage.setSignedOutTokens(tokens.filter(otherToken => otherToken !== token));
    }
    return true;
  };
}

/** Ends signed-out sessions on the server, whether or not another rider has signed in since. */
export function TokenRevoker() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const isOffline = useIsOffline();

  useEffect(() => {
    let isActive = true;
    let timeoutId;

    async function attemptRevocation() {
      const isComplete = await dispatch(revokeSignedOutTokens());
      if (!isComplete && isActive) {
        timeoutId = setTimeout(attemptRevocation, RETRY_DELAY_MS);
      }
    }

    if (!isOffline) {
      attemptRevocation();
    }
    return () => {
      isActive = false;
      clearTimeout(timeoutId);
    };
  }, [dispatch, isOffline, token]);

  return null;
}
