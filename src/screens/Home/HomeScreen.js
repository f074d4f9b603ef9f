import { useTranslation } from 'react-i18next';
import { InboxButton } from '../../components/notifications/InboxButton';
import { CreateRideButton } from '../../components/rides/CreateRideButton';
import { TabScreen } from '../../components/screen/TabScreen';
import { CardSkeleton } from '../../components/states/CardSkeleton';
import { HeroSkeleton } from '../../components/states/HeroSkeleton';
import { QueryContent } from '../../components/states/QueryContent';
import { useGetHomeQuery } from '../../data/api';
import { useFormatters } from '../../i18n/useFormatters';
import { HomeContent } from './HomeContent';
import { useRideDay } from './useRideDay';

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { formatLongDate, getDateKey } = useFormatters();
  const query = useGetHomeQuery();
  const { nextRide, rideDay } = useRideDay(query.currentData);

  const now = new Date();
  const isRideTomorrow = rideDay && getDateKey(now) < getDateKey(rideDay.ride.startAt);
  const rideDayTitle = t(isRideTomorrow ? 'rideDay:day.tomorrow' : 'rideDay:day.today');

  const actions = (
    <>
      <InboxButton />
      <CreateRideButton />
    </>
  );
  const skeleton = (
    <>
      <HeroSkeleton />
      <CardSkeleton count={2} />
    </>
  );
  return (
    <TabScreen
      title={rideDay ? rideDayTitle : t('title')}
      caption={formatLongDate(now)}
      actions={actions}
      isScrollable={!query.currentData}
    >
      <QueryContent query={query} skeleton={skeleton}>
        {home => <HomeContent home={home} nextRide={nextRide} rideDay={rideDay} />}
      </QueryContent>
    </TabScreen>
  );
}
