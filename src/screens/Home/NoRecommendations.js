import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRidesEmptyState } from '../../components/activities/AddRidesEmptyState';
import { HexagonBadge } from '../../components/HexagonBadge';
import { ListRow } from '../../components/ListRow';
import { TravelRadiusSheet } from '../../components/rides/TravelRadiusSheet';
import { RowGroup } from '../../components/RowGroup';
import { EmptyState } from '../../components/states/EmptyState';

/** @param {{reason: 'no_activities' | 'outside_radius' | 'no_matches'}} props */
export function NoRecommendations({ reason }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);

  const heroProps = {
    variant: 'hero',
    title: t(`empty.${reason}.title`),
    message: t(`empty.${reason}.message`),
  };
  const widenRadius = {
    label: t('rides:travelRadius.widen'),
    onPress: () => setIsChoosingRadius(true),
  };
  const browseRides = { label: t('empty.browse'), onPress: () => navigation.navigate('Discover') };

  return (
    <>
      {reason === 'no_activities' && <AddRidesEmptyState {...heroProps} />}
      {reason === 'outside_radius' && (
        <EmptyState {...heroProps} illustration="map" action={widenRadius} />
      )}
      {reason === 'no_matches' && (
        <EmptyState {...heroProps} illustration="search" action={browseRides} />
      )}
      <RowGroup>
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
