import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { AttendanceCard } from '../../../components/rideDay/AttendanceCard';
import { RideCard } from '../../../components/rides/RideCard';
import { RowGroup } from '../../../components/RowGroup';
import { StackScreen } from '../../../components/screen/StackScreen';
import { SectionHeader } from '../../../components/SectionHeader';
import { CardSkeleton } from '../../../components/states/CardSkeleton';
import { QueryContent } from '../../../components/states/QueryContent';
import { useGetRideResultQuery } from '../../../data/api';
import { RideFooter } from '../RideFooter';
import { AbsenceNotice } from './AbsenceNotice';
import { CompanionRow } from './CompanionRow';
import { JoinNextRideButton } from './JoinNextRideButton';
import { PaceRatingCard } from './PaceRatingCard';
import { PaceTotalsCard } from './PaceTotalsCard';
import { ResultHero } from './ResultHero';

function ResultSections({ ride, result }) {
  const { t } = useTranslation('rideDay');

  const { attendance, companions, nextRide } = result;
  const nextRideKey = ride.isOrganiser ? 'result.ownNextRide' : 'result.nextRide';

  return (
    <>
      {attendance === 'unanswered' && <AttendanceCard ride={ride} />}
      {attendance === 'absent' && <AbsenceNotice rideId={ride.id} />}
      {attendance === 'rode' && <ResultHero ride={ride} result={result} />}
      <PaceRatingCard ride={ride} result={result} />
      {ride.isOrganiser && <PaceTotalsCard counts={result.paceRatingCounts} />}
      {companions.length > 0 && (
        <RowGroup title={t('companions.title', { context: attendance })}>
          {companions.map(companion => (
            <CompanionRow key={companion.userId} companion={companion} />
          ))}
        </RowGroup>
      )}
      {nextRide && (
        <>
          <SectionHeader title={t(nextRideKey, { name: ride.organiserName })} />
          <RideCard ride={nextRide} />
        </>
      )}
    </>
  );
}

/** What a joined rider sees of a ride after its finish. */
export function RideResult({ ride }) {
  const { t } = useTranslation('rideDay');
  const navigation = useNavigation();
  const query = useGetRideResultQuery({ id: ride.id });

  const nextRide = query.currentData?.nextRide;

  return (
    <StackScreen
      title={ride.title}
      footer={
        nextRide?.canJoin ? <JoinNextRideButton ride={nextRide} /> : <RideFooter ride={ride} />
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<CardSkeleton count={3} />}>
        {result => <ResultSections ride={ride} result={result} />}
      </QueryContent>
      <RowGroup>
        <ListRow
          icon={Route}
          title={t('result.showPlan')}
          onPress={() => navigation.push('RideDetail', { rideId: ride.id, showsPlan: true })}
        />
        {nextRide?.canJoin && (
          <ListRow
            icon={MessageCircle}
            title={t('rides:detail.chat')}
            onPress={() => navigation.navigate('RideChat', { rideId: ride.id })}
          />
        )}
      </RowGroup>
    </StackScreen>
  );
}
