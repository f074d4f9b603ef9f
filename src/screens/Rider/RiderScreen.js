import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { HeroDetailScreen } from '../../components/screen/HeroDetailScreen';
import { DetailErrorScreen } from '../../components/states/DetailErrorScreen';
import { useGetRiderQuery } from '../../data/api';
import { isUnavailable } from '../../data/apiErrors';
import { CommonRides } from './CommonRides';
import { NextRides } from './NextRides';
import { PaceComparisonCard } from './PaceComparisonCard';
import { RiderActionMenu } from './RiderActionMenu';
import { RiderFooter } from './RiderFooter';
import { RiderHero } from './RiderHero';
import { RiderSkeleton } from './RiderSkeleton';
import { UnavailableRider } from './UnavailableRider';

export function RiderScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('friends');
  const query = useGetRiderQuery({ id: params.userId });

  const rider = query.currentData;

  if (isUnavailable(query.error)) {
    return <UnavailableRider userId={params.userId} />;
  }
  if (!rider) {
    return !query.error || query.isFetching ? (
      <RiderSkeleton />
    ) : (
      <DetailErrorScreen title={t('rider.title')} query={query} />
    );
  }
  const editButton = (
    <Button
      label={t('account:profile.title')}
      icon={Pencil}
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
  return (
    <HeroDetailScreen
      hero={<RiderHero rider={rider} />}
      actions={!rider.isViewer && <RiderActionMenu rider={rider} />}
      footer={rider.isViewer ? editButton : <RiderFooter key={rider.relationship} rider={rider} />}
      updatedAt={query.updatedAt}
      onRefresh={query.refetch}
    >
      {rider.isViewer && (
        <Notice title={t('rider.ownPageTitle')} message={t('rider.ownPageMessage')} />
      )}
      <NextRides rides={rider.nextRides} />
      {!rider.isViewer && (
        <>
          {rider.paceRange && rider.viewerPaceRange && <PaceComparisonCard rider={rider} />}
          <CommonRides rides={rider.commonRides} totalCount={rider.commonRideCount} />
        </>
      )}
    </HeroDetailScreen>
  );
}
