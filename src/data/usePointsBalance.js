import { useGetProfileQuery } from './api';
import { useProfile } from './useSession';

/** The rider's balance. It refetches the profile, because other riders and jobs also change it. */
export function usePointsBalance() {
  useGetProfileQuery();
  return useProfile().pointsBalance;
}
