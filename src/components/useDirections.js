import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useToast } from '../data/useToast';

// Android has no vendor-neutral link for directions, so its maps app opens on the destination.
function buildDirectionsUrl({ lat, lon }) {
  const position = `${lat},${lon}`;
  return Platform.OS === 'ios' ? `maps://?daddr=${position}` : `geo:${position}?q=${position}`;
}

/** Returns `openDirections({lat, lon})`, which hands the destination to the phone's maps app. */
export function useDirections() {
  const { t } = useTranslation('rides');
  const { showInfoToast } = useToast();

  return destination =>
    Linking.openURL(buildDirectionsUrl(destination)).catch(() =>
      showInfoToast(t('meeting.noMapsApp')),
    );
}
