import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScoreRing } from '../../components/ScoreRing';
import { SectionHeader } from '../../components/SectionHeader';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { Text } from '../../components/Text';
import { api } from '../../data/api';
import { usePagedQuery } from '../../data/usePagedQuery';
import { joinFacts } from '../../i18n/joinFacts';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';

const PAGE_SIZE = 3;

function UpcomingRideRow({ ride }) {
  const navigation = useNavigation();
  const { formatDateTime, formatPaceBand } = useFormatters();
  const isCompactWidth = useIsCompactWidth();

  const startTime = formatDateTime(ride.startAt, ride.timeZone);

  return (
    <ListRow
      leading={ride.fitScore !== null && <ScoreRing score={ride.fitScore} verdict={ride.verdict} />}
      title={ride.title}
      subtitle={joinFacts([startTime, formatPaceBand(ride.paceMinKmh, ride.paceMaxKmh)])}
      hasChevron={!isCompactWidth}
      onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
    />
  );
}

export function UpcomingRides({ routeId }) {
  const { t } = useTranslation('routes');
  const query = usePagedQuery(api.endpoints.listRides, { routeId, sort: 'date', limit: PAGE_SIZE });

  return (
    <Column>
      <SectionHeader title={t('rides.title')} />
      {query.isLoading && <RowSkeleton count={1} />}
      {!query.firstPage && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      {query.firstPage && query.items.length === 0 && (
        <Card>
          <Text color="textSecondary">{t('rides.empty')}</Text>
        </Card>
      )}
      {query.items.length > 0 && (
        <RowGroup>
          {query.items.map(ride => (
            <UpcomingRideRow key={ride.id} ride={ride} />
          ))}
        </RowGroup>
      )}
      {query.hasNextPage && (
        <Button
          label={t('rides.more')}
          variant="ghost"
          size="small"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );
}
