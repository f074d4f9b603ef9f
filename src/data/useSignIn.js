import { api } from './api';
import { usePlatformAdapters } from './PlatformAdaptersContext';
import { useSession } from './useSession';
import { useWrite } from './useWrite';

/**
 * As `useWrite`, for exchanging credentials for a session. A new profile takes its country, units
 * and time zone from the phone.
 */
export function useSignIn() {
  const { locale } = usePlatformAdapters();
  const { signIn } = useSession();
  const [createSession, writeState] = useWrite(api.endpoints.createSession, { onSuccess: signIn });

  function submitCredentials(credentials) {
    const { countryCode, usesMetricSystem, timeZone } = locale.getDeviceLocale();
    const units = usesMetricSystem ? 'metric' : 'imperial';
    return createSession({ body: { ...credentials, locale: { countryCode, units, timeZone } } });
  }

  return [submitCredentials, writeState];
}
