import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/account/NavigationRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { HeroDetailScreen } from '../../components/screen/HeroDetailScreen';
import { DetailErrorScreen } from '../../components/states/DetailErrorScreen';
import { isUnavailable } from '../../components/states/isUnavailable';
import { useGetRiderQuery } from '../../data/api';
import { CommonRides } from './CommonRides';
import { PaceComparisonCard } from './PaceComparisonCard';
import { RiderActionMenu } from './RiderActionMenu';
import { RiderFooter } from './RiderFooter';
import { RiderHero } from './RiderHero';
import { RiderSkeleton } from './RiderSkeleton';

export function RiderScreen({ route: { params } }) {
  const { t } = useTranslation('friends');
  const query = useGetRiderQuery({ id: params.userId });

  const rider = query.currentData;

  if (!rider || isUnavailable(query.error)) {
    return !query.error || query.isFetching ? (
      <RiderSkeleton title={t('rider.title')} />
    ) : (
      <DetailErrorScreen title={t('rider.title')} query={query} />
    );
  }
  return (
    <HeroDetailScreen
      title={t('rider.title')}
      hero={<RiderHero rider={rider} />}
      footer={!rider.isViewer && <RiderFooter rider={rider} />}
      updatedAt={query.updatedAt}
      onRefresh={query.refetch}
    >
      {rider.isViewer ? (
        <>
          <Notice title={t('rider.ownPageTitle')} message={t('rider.ownPageMessage')} />
          <RowGroup>
            <NavigationRow
              screenName="Settings"
              icon={Settings}
              title={t('rider.editProfile')}
              subtitle={t('rider.editProfileHint')}
            />
          </RowGroup>
        </>
      ) : (
        <>
          {rider.paceRange && rider.viewerPaceRange && <PaceComparisonCard rider={rider} />}
          <CommonRides rides={rider.commonRides} />
          <RiderActionMenu rider={rider} />
        </>
      )}
    </HeroDetailScreen>
  );
}
