import { useTranslation } from 'react-i18next';
import { api } from '../../data/api';
import { useProfile } from '../../data/useSession';
import { useWrite } from '../../data/useWrite';
import { useFormatters } from '../../i18n/useFormatters';
import { OptionSheet } from '../sheets/OptionSheet';
import { useRideFormatters } from './useRideFormatters';

/** In the rider's own unit of distance. */
const RADIUS_CHOICES = { metric: [10, 25, 50, 100, 200, 300], imperial: [10, 25, 50, 100, 200] };

/** Saves the chosen radius to the rider's profile. */
export function TravelRadiusSheet({ isVisible, onClose }) {
  const { t } = useTranslation('rides');
  const { travelRadiusKm } = useProfile();
  const { units, convertFromDisplay } = useFormatters();
  const { formatTravelRadius } = useRideFormatters();
  const [updateProfile] = useWrite(api.endpoints.updateProfile);

  const choicesKm = RADIUS_CHOICES[units].map(radius =>
    Math.round(convertFromDisplay('distance', radius)),
  );
  // A radius that was set in the other unit stays visible as the current choice.
  const radiiKm = [...new Set([...choicesKm, travelRadiusKm])]
    .filter(Boolean)
    .sort((first, second) => first - second);

  return (
    <OptionSheet
      isVisible={isVisible}
      title={t('travelRadius.question')}
      options={[...radiiKm, null].map(value => ({ value, label: formatTravelRadius(value) }))}
      value={travelRadiusKm}
      onSelect={radiusKm => updateProfile({ body: { travelRadiusKm: radiusKm } })}
      onClose={onClose}
    />
  );
}
