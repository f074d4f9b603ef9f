import { api } from './api';
import { useProfile } from './useSession';
import { useWrite } from './useWrite';

/** `useWrite` for a setting that is saved as soon as it is chosen. */
export function useProfileWrite() {
  return useWrite(api.endpoints.updateProfile, { record: useProfile() });
}
