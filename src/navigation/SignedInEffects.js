import { useActivitySync } from '../data/useActivitySync';
import { useOpenPendingLink } from './useDeepLinks';

/** Runs for as long as an onboarded rider is signed in, whichever screen is open. */
export function SignedInEffects({ pendingLink }) {
  useOpenPendingLink(pendingLink);
  useActivitySync();

  return null;
}
