import { useFormatters } from '../i18n/useFormatters';
import { api } from './api';
import { FIELD_LIMITS } from './generated/fieldLimits';
import { usePagedQuery } from './usePagedQuery';
import { useProfile } from './useSession';

export const CHALLENGE_KINDS = FIELD_LIMITS.createChallenge.kind.enum;

/** This month's challenges. `firstPage` has `month`, `daysLeft` and `lateEntry`. */
export function useChallenges() {
  return usePagedQuery(api.endpoints.listChallenges);
}

/** "YYYY-MM" in the profile's time zone. */
export function useCurrentMonth() {
  const { timeZone } = useProfile();
  return useFormatters().getMonthKey(new Date(), timeZone);
}
