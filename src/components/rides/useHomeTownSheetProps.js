import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useProfileWrite } from '../../data/useProfileWrite';
import { useProfile } from '../../data/useSession';
import { Button } from '../Button';
import { LocationSearch } from '../locations/LocationSearchSheet';
import { Notice } from '../Notice';
import { ErrorNotice } from '../states/ErrorNotice';
import { Text } from '../Text';

// About 1 km, so that the profile does not store an address.
const POSITION_FRACTION_DIGITS = 2;

function roundPosition({ lat, lon }) {
  const roundDegrees = degrees => Number(degrees.toFixed(POSITION_FRACTION_DIGITS));
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

function PhonePositionButton({ onSelect }) {
  const { t } = useTranslation('rides');
  const { geolocation } = usePlatformAdapters();
  const [fetchLabel, { error }] = api.endpoints.getLocationLabel.useLazyQuery();
  const [status, setStatus] = useState('idle');

  async function selectPhonePosition() {
    setStatus('locating');
    const exactPosition = await geolocation.getCurrentPosition();
    if (!exactPosition) {
      setStatus('unavailable');
      return;
    }
    const position = roundPosition(exactPosition);
    const { data } = await fetchLabel(position);
    setStatus('idle');
    if (data) {
      onSelect({ ...position, label: data.label });
    }
  }

  return (
    <>
      {status === 'unavailable' && <Notice tone="warning" message={t('origin.noPosition')} />}
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        icon={Navigation}
        label={t('origin.usePosition')}
        isBusy={status === 'locating'}
        onPress={selectPhonePosition}
      />
      <Text variant="caption" align="center">
        {t('origin.privacy')}
      </Text>
    </>
  );
}

/** The props of a Sheet that saves a town, or the phone's position, as the rider's home town. */
export function useHomeTownSheetProps({ onClose }) {
  const { t } = useTranslation('rides');
  const { countryCode } = useProfile();
  const [updateProfile] = useProfileWrite();

  function saveHomeTown({ label, lat, lon }) {
    onClose();
    updateProfile({ body: { homeTown: { name: label, lat, lon } } });
  }

  return {
    title: t('origin.question'),
    isScrollable: false,
    isFullHeight: true,
    children: <LocationSearch kind="town" countryCode={countryCode} onSelect={saveHomeTown} />,
    footer: <PhonePositionButton onSelect={saveHomeTown} />,
    onClose,
  };
}
