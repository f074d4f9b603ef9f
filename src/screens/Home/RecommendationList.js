import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Column } from '../../components/Column';
import { CompactRideCard } from '../../components/rides/CompactRideCard';
import { RideCard } from '../../components/rides/RideCard';
import { useScrollViewProps } from '../../components/screen/useScrollViewProps';
import { SectionHeader } from '../../components/SectionHeader';
import { CardSkeleton } from '../../components/states/CardSkeleton';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { ListFooter } from '../../components/states/PagedList';
import { useRecommendationPages } from './useRecommendationPages';

const LEADING_RIDE_COUNT = 20;
// The other sections take about one screen, and the next page must load before the last card shows.
const NEXT_PAGE_DISTANCE_SCREENS = 2;

const GROUPS_BY_VERDICT = {
  good_match: 'onPace',
  easy: 'easyOrStretch',
  stretch: 'easyOrStretch',
  too_hard: 'tooHard',
};

function ListEnd({ query }) {
  if (query.items.length > 0) {
    return <ListFooter query={query} />;
  }
  return query.isLoading ? (
    <CardSkeleton />
  ) : (
    <ErrorNotice error={query.error} onRetry={query.refetch} />
  );
}

/**
 * Home's scrolling list: `header`, then the recommendations under their headings. `otherSections`
 * follow the first `LEADING_RIDE_COUNT` rides.
 */
export function RecommendationList({
  firstPage,
  excludedRideIds,
  header,
  otherSections,
  onRefresh,
}) {
  const { t } = useTranslation('home');
  const scrollViewProps = useScrollViewProps({ onRefresh });
  const [sort, setSort] = useState('verdict');
  const query = useRecommendationPages(firstPage, sort);

  const rides = query.items.filter(ride => !excludedRideIds.includes(ride.id));
  const isByScore = sort === 'score';
  const otherSort = isByScore ? 'verdict' : 'score';
  const getGroup = ride => (isByScore ? 'byScore' : GROUPS_BY_VERDICT[ride.verdict]);

  function renderRide({ item: ride, index }) {
    const group = getGroup(ride);
    const startsGroup = index > 0 && group !== getGroup(rides[index - 1]);
    const followsOtherSections = index === LEADING_RIDE_COUNT;
    return (
      <Column>
        {followsOtherSections && otherSections}
        {(startsGroup || followsOtherSections) && <SectionHeader title={t(`groups.${group}`)} />}
        {group === 'tooHard' ? <CompactRideCard ride={ride} /> : <RideCard ride={ride} />}
      </Column>
    );
  }

  // The first heading is outside the items, so that its control stays while another sort loads.
  const firstHeading = (isByScore || rides.length > 0) && (
    <SectionHeader
      title={t(`groups.${getGroup(rides[0])}`)}
      action={{ label: t(`sortBy.${otherSort}`), onPress: () => setSort(otherSort) }}
    />
  );
  return (
    <FlatList
      {...scrollViewProps}
      testID="home-list"
      data={rides}
      renderItem={renderRide}
      onEndReached={() => query.fetchNextPage()}
      onEndReachedThreshold={NEXT_PAGE_DISTANCE_SCREENS}
      ListHeaderComponent={
        <Column>
          {header}
          {firstHeading}
        </Column>
      }
      ListFooterComponent={
        <Column>
          <ListEnd query={query} />
          {rides.length <= LEADING_RIDE_COUNT && otherSections}
        </Column>
      }
    />
  );
}
