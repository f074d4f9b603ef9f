import { useDispatch, useSelector } from 'react-redux';
import { accountDataErased } from './accountDataSlice';
import { api } from './api';
import { endSession, selectProfile, sessionSlice, startSession } from './sessionSlice';

/** The signed-in rider's profile. It is null only on the signed-out screens. */
export function useProfile() {
  return useSelector(selectProfile);
}

export function useSession() {
  const dispatch = useDispatch();
  const { token, profile, signOutMessage } = useSelector(sessionSlice.selectSlice);

  /** Removes the account from this phone without calling the server. */
  async function eraseLocalAccount() {
    await dispatch(endSession());
    dispatch(accountDataErased(profile.id));
  }

  /** Signs out on this phone even when the server cannot be reached to revoke the token. */
  async function signOut() {
    await dispatch(api.endpoints.deleteSession.initiate());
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
