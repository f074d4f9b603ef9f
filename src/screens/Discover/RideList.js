import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { RideCard } from '../../components/rides/RideCard';
import { useRideFormatters } from '../../components/rides/useRideFormatters';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { useNavigationActions } from '../../components/useNavigationActions';
import { useFormatters } from '../../i18n/useFormatters';
import { useRidePages } from './useRidePages';

function NoRides({ search, page, onChangeRadius }) {
  const { t } = useTranslation('rides');
  const { createRide, importRides } = useNavigationActions();
  const { formatDistance } = useFormatters();
  const { formatNearestRide } = useRideFormatters();

  const { radiusKm } = search.queryArgs;
  const nearestRideText = formatNearestRide(page);
  const widenRadius = { label: t('travelRadius.widen'), onPress: onChangeRadius };
  const clearFilters = { label: t('discover.noMatches.action'), onPress: search.clearFilters };

  if (radiusKm && nearestRideText) {
    return (
      <EmptyState
        illustration="discover"
        title={t('discover.noneNearby.title', {
          context: search.hasFilters ? 'filtered' : undefined,
          distance: formatDistance(radiusKm, 0),
        })}
        message={nearestRideText}
        action={widenRadius}
        secondaryAction={search.hasFilters ? clearFilters : createRide}
      />
    );
  }
  if (search.hasFilters) {
    return (
      <EmptyState
        illustration="search"
        title={t('discover.noMatches.title')}
        message={
          nearestRideText ??
          t(
            search.filters.isOnMyPace
              ? 'discover.noMatches.paceMessage'
              : 'discover.noMatches.message',
          )
        }
        action={clearFilters}
        secondaryAction={search.filters.isOnMyPace ? importRides : createRide}
      />
    );
  }
  return (
    <EmptyState
      illustration="discover"
      title={t('discover.none.title')}
      message={t('discover.none.message')}
      action={createRide}
    />
  );
}

export function RideList({ search, onChangeRadius }) {
  const { t } = useTranslation('rides');
  const { formatLongDate } = useFormatters();
  const { importRides } = useNavigationActions();
  const listArgs = { ...search.queryArgs, sort: search.sort };
  const query = useRidePages(listArgs);

  const showsNoScores = query.items[0]?.fitScore === null && search.sort !== 'beginners';
  const getSectionTitle = {
    date: ride => formatLongDate(ride.startAt, ride.timeZone),
    beginners: ride =>
      t(ride.tags.includes('beginners') ? 'ridePlan:tags.beginners' : 'firstRide:otherRides'),
  }[search.sort];

  // The key returns the list to its top when the search changes.
  return (
    <PagedList
      key={JSON.stringify(listArgs)}
      query={query}
      header={showsNoScores && <Notice message={t('discover.noScores')} action={importRides} />}
      getSectionTitle={getSectionTitle}
      renderItem={({ item }) => (
        <RideCard ride={item} showsDate={search.sort !== 'date'} showsTags />
      )}
      empty={<NoRides search={search} page={query.firstPage} onChangeRadius={onChangeRadius} />}
    />
  );
}
