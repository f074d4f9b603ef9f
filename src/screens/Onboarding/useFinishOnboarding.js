import { api } from '../../data/api';
import { useWrite } from '../../data/useWrite';

/** The navigator opens Home by itself once the profile is onboarded. */
export function useFinishOnboarding() {
  const [updateProfile, { isLoading }] = useWrite(api.endpoints.updateProfile);

  return {
    finishOnboarding: () => updateProfile({ body: { isOnboarded: true } }),
    isFinishing: isLoading,
  };
}
