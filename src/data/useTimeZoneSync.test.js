import { act, waitFor } from '@testing-library/react-native';
import { useDispatch } from 'react-redux';
import { renderAppHook } from '../../test/renderAppHook';
import { api } from './api';
import { useProfile } from './useSession';
import { useTimeZoneSync } from './useTimeZoneSync';

function useSyncedProfile() {
  useTimeZoneSync();
  return { profile: useProfile(), dispatch: useDispatch() };
}

it("saves the phone's time zone when the profile has another", async () => {
  const { result } = await renderAppHook(useSyncedProfile, {
    profile: { timeZone: 'Europe/Paris' },
  });

  await waitFor(() => expect(result.current.profile.timeZone).toBe('Asia/Tokyo'));
});

it('follows a change of time zone that happened in the background', async () => {
  const { result, adapters } = await renderAppHook(useSyncedProfile);
  act(() => result.current.dispatch(api.internalActions.onFocusLost()));
  adapters.locale.getDeviceLocale.mockReturnValue({ timeZone: 'America/Denver' });

  act(() => result.current.dispatch(api.internalActions.onFocus()));

  await waitFor(() => expect(result.current.profile.timeZone).toBe('America/Denver'));
});
