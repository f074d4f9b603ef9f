import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfileWrite } from '../../data/useProfileWrite';
import { useProfile } from '../../data/useSession';
import { useFormatters } from '../../i18n/useFormatters';
import { OptionRow } from '../sheets/OptionRow';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';
import { hasOnlyCountry } from './hasOnlyCountry';
import { useHomeTownSheetProps } from './useHomeTownSheetProps';
import { useRideFormatters } from './useRideFormatters';

/** In the rider's own unit of distance. */
const RADIUS_CHOICES = { metric: [10, 25, 50, 100, 200, 300], imperial: [10, 25, 50, 100, 200] };

function RadiusOptions({ onSelect }) {
  const { t } = useTranslation('rides');
  const profile = useProfile();
  const { units, convertFromDisplay } = useFormatters();
  const { formatOrigin, formatTravelRadius } = useRideFormatters();

  const choicesKm = RADIUS_CHOICES[units].map(radius =>
    Math.round(convertFromDisplay('distance', radius)),
  );
  // A radius that was set in the other unit stays visible as the current choice.
  const radiiKm = [...new Set([...choicesKm, profile.travelRadiusKm])]
    .filter(Boolean)
    .sort((first, second) => first - second);

  return (
    <>
      <Text variant="secondary">{t('origin.measuredFrom', { origin: formatOrigin(profile) })}</Text>
      <View>
        {[...radiiKm, null].map(value => (
          <OptionRow
            key={value}
            option={{ value, label: formatTravelRadius(value) }}
            selectedValue={profile.travelRadiusKm}
            onSelect={onSelect}
          />
        ))}
      </View>
    </>
  );
}

/** Saves the chosen radius, and then asks for a home town if the profile has only a country. */
export function TravelRadiusSheet({ isVisible, onClose }) {
  const { t } = useTranslation('rides');
  const profile = useProfile();
  const [updateProfile] = useProfileWrite();
  const [isAskingHomeTown, setIsAskingHomeTown] = useState(false);
  const homeTownSheetProps = useHomeTownSheetProps({ onClose: closeSheet });

  function closeSheet() {
    setIsAskingHomeTown(false);
    onClose();
  }

  function saveRadius(travelRadiusKm) {
    updateProfile({ body: { travelRadiusKm } });
    if (travelRadiusKm !== null && hasOnlyCountry(profile)) {
      setIsAskingHomeTown(true);
    } else {
      onClose();
    }
  }

  if (isAskingHomeTown) {
    return <Sheet isVisible={isVisible} {...homeTownSheetProps} />;
  }
  return (
    <Sheet isVisible={isVisible} title={t('travelRadius.question')} onClose={closeSheet}>
      <RadiusOptions onSelect={saveRadius} />
    </Sheet>
  );
}
