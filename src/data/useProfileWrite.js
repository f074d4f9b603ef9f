import { api } from './api';
import { useProfile } from './useSession';
import { useWriteWithToast } from './useWriteWithToast';

/** `useWriteWithToast` for a setting that is saved as soon as it is chosen. */
export function useProfileWrite() {
  return useWriteWithToast(api.endpoints.updateProfile, { record: useProfile() });
}
