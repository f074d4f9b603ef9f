import { api } from '../../data/api';
import { useWriteWithToast } from '../../data/useWriteWithToast';

/** The navigator opens Home by itself once the profile is onboarded. */
export function useFinishOnboarding() {
  const [updateProfile, { isLoading }] = useWriteWithToast(api.endpoints.updateProfile);

  return {
    finishOnboarding: () => updateProfile({ body: { isOnboarded: true } }),
    isFinishing: isLoading,
  };
}
