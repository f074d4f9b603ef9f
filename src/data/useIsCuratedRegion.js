import { useProfile } from './useSession';

export const CURATED_COUNTRY_CODE = 'JP';

/** Lets a screen show its region notice at once and offline. The server enforces the rule. */
export function useIsCuratedRegion() {
  return useProfile().countryCode === CURATED_COUNTRY_CODE;
}
