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

export function HomeScreen() {
  const { t } = useTranslation('home');
  const { formatLongDate } = useFormatters();
  const query = useGetHomeQuery();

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
      title={t('title')}
      caption={formatLongDate(new Date())}
      actions={actions}
      isScrollable={!query.currentData}
    >
      <QueryContent query={query} skeleton={skeleton}>
        {home => <HomeContent home={home} />}
      </QueryContent>
    </TabScreen>
  );
}
