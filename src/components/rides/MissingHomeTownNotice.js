import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../data/useSession';
import { Notice } from '../Notice';
import { Sheet } from '../sheets/Sheet';
import { hasOnlyCountry } from './hasOnlyCountry';
import { useHomeTownSheetProps } from './useHomeTownSheetProps';
import { useRideFormatters } from './useRideFormatters';

/** Renders nothing unless distances are measured from the center of the rider's country. */
export function MissingHomeTownNotice() {
  const { t } = useTranslation('rides');
  const profile = useProfile();
  const { formatOrigin } = useRideFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sheetProps = useHomeTownSheetProps({ onClose: () => setIsSheetVisible(false) });

  if (!hasOnlyCountry(profile)) {
    return null;
  }
  return (
    <>
      <Notice
        icon={MapPin}
        message={t('origin.measuredFrom', { origin: formatOrigin(profile) })}
        action={{ label: t('origin.setHomeTown'), onPress: () => setIsSheetVisible(true) }}
      />
      <Sheet isVisible={isSheetVisible} {...sheetProps} />
    </>
  );
}
