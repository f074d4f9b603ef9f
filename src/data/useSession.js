import { useDispatch, useSelector } from 'react-redux';
import { accountDataErased } from './accountDataSlice';
import { usePlatformAdapters } from './PlatformAdaptersContext';
import { endSession, selectProfile, sessionSlice, startSession } from './sessionSlice';

/** The signed-in rider's profile. It is null only on the signed-out screens. */
export function useProfile() {
  return useSelector(selectProfile);
}

export function useSession() {
  const dispatch = useDispatch();
  const { secureStorage } = usePlatformAdapters();
  const { token, profile, signOutMessage } = useSelector(sessionSlice.selectSlice);

  /** Removes the account from this phone without calling the server. */
  async function eraseLocalAccount() {
    await dispatch(endSession());
    dispatch(accountDataErased(profile.id));
  }

  /** Signs out at once. TokenRevoker ends the session on the server when it can be reached. */
  async function signOut() {
    await secureStorage.setSignedOutTokens([...(await secureStorage.getSignedOutTokens()), token]);
    await eraseLocalAccount();
  }

  return {
    token,
    signOutMessage,
    signIn: session => dispatch(startSession(session)),
    signOut,
    eraseLocalAccount,
  };
}
