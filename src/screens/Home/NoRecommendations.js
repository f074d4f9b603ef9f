import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRidesEmptyState } from '../../components/activities/AddRidesEmptyState';
import { AllLeftOutState } from '../../components/activities/AllLeftOutState';
import { FindFirstRideRow } from '../../components/firstRide/FindFirstRideRow';
import { HexagonBadge } from '../../components/HexagonBadge';
import { ListRow } from '../../components/ListRow';
import { TravelRadiusSheet } from '../../components/rides/TravelRadiusSheet';
import { useRideFormatters } from '../../components/rides/useRideFormatters';
import { RowGroup } from '../../components/RowGroup';
import { EmptyState } from '../../components/states/EmptyState';
import { useGetFitnessProfileQuery } from '../../data/api';
import { useProfile } from '../../data/useSession';

/** Null when a ride suits the rider, although a clash or a declined invitation keeps it from the hero. */
function getEmptyReason({ emptyReason, items }) {
  return emptyReason ?? (items.every(ride => ride.verdict === 'too_hard') ? 'too_hard' : null);
}

function NoActivities(emptyStateProps) {
  const reasons = useGetFitnessProfileQuery().data?.exclusionReasons ?? [];

  return reasons.length > 0 ? (
    <AllLeftOutState reasons={reasons} />
  ) : (
    <AddRidesEmptyState {...emptyStateProps} />
  );
}

/** Says why the first page of `recommendations` by verdict has no hero, and offers next steps. */
export function NoRecommendations({ recommendations }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { travelRadiusKm } = useProfile();
  const { formatNearestRide } = useRideFormatters();
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);

  const reason = getEmptyReason(recommendations);

  if (!reason) {
    return null;
  }
  const sentences = [t(`empty.${reason}.message`), formatNearestRide(recommendations)];
  const heroProps = {
    variant: 'hero',
    title: t(`empty.${reason}.title`),
    message: sentences.filter(Boolean).join('\n'),
  };
  const canWidenRadius = reason !== 'no_matches' && travelRadiusKm !== null;
  const action = canWidenRadius
    ? { label: t('rides:travelRadius.widen'), onPress: () => setIsChoosingRadius(true) }
    : { label: t('empty.browse'), onPress: () => navigation.navigate('Discover') };

  return (
    <>
      {reason === 'no_activities' ? (
        <NoActivities {...heroProps} />
      ) : (
        <EmptyState
          {...heroProps}
          illustration={canWidenRadius ? 'map' : 'search'}
          action={action}
        />
      )}
      <RowGroup>
        {reason === 'no_activities' && (
          <FindFirstRideRow
            onSubmit={firstRideAnswers => navigation.navigate('Discover', { firstRideAnswers })}
          />
        )}
        <ListRow
          leading={<HexagonBadge icon={Flag} />}
          title={t('rides:createRide')}
          subtitle={t('empty.createRideHint')}
          onPress={() => navigation.navigate('RideWizard')}
        />
      </RowGroup>
      <TravelRadiusSheet isVisible={isChoosingRadius} onClose={() => setIsChoosingRadius(false)} />
    </>
  );
}
