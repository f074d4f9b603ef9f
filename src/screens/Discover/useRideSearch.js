import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { getFilterRange } from '../../components/rangeFilters';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useProfile } from '../../data/useSession';
import { useFormatters } from '../../i18n/useFormatters';
import { computeDateRange } from './dateRanges';

/** `bounds` is an area chosen on the map, which replaces the travel radius. */
const NO_FILTERS = {
  dateRange: null,
  distanceIndex: null,
  paceIndex: null,
  climbIndex: null,
  isOnMyPace: false,
  tags: [],
  bounds: null,
};

function buildFilterArgs(filters, { travelRadiusKm, formatters }) {
  const { dateRange, distanceIndex, paceIndex, climbIndex, isOnMyPace, tags, bounds } = filters;
  const distance = getFilterRange('distance', distanceIndex, formatters);
  const pace = getFilterRange('speed', paceIndex, formatters);
  const climb = getFilterRange('elevation', climbIndex, formatters);
  return {
    ...(dateRange &&
      computeDateRange(dateRange, { now: Date.now(), timeZone: formatters.timeZone })),
    ...(bounds ?? { radiusKm: travelRadiusKm ?? undefined }),
    minDistanceKm: distance.min,
    maxDistanceKm: distance.max,
    minPaceKmh: pace.min,
    maxPaceKmh: pace.max,
    minElevationGainM: climb.min,
    maxElevationGainM: climb.max,
    paceStatus: isOnMyPace ? 'in_band' : undefined,
    tags: tags.length > 0 ? tags : undefined,
  };
}

/**
 * The filters and order that the list and the map share. `queryArgs` leaves out `sort`.
 * Each new `firstRideAnswers` object replaces the filters, and puts beginners' rides first.
 */
export function useRideSearch(firstRideAnswers) {
  const { geolocation } = usePlatformAdapters();
  const { travelRadiusKm } = useProfile();
  const formatters = useFormatters();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState('date');
  const [isNearMe, setIsNearMe] = useState(false);
  // Undefined until it has been requested, and null when it was denied or is unavailable.
  const [position, setPosition] = useState();
  const [appliedAnswers, setAppliedAnswers] = useState();

  if (firstRideAnswers && firstRideAnswers !== appliedAnswers) {
    setAppliedAnswers(firstRideAnswers);
    setFilters({ ...NO_FILTERS, ...firstRideAnswers });
    setSort('beginners');
  }

  async function changeSort(nextSort) {
    setSort(nextSort);
    if (nextSort === 'nearest') {
      setIsNearMe(true);
      setPosition(await geolocation.getCurrentPosition());
    }
  }

  function toggleNearMe() {
    if (isNearMe) {
      setIsNearMe(false);
      setSort(sort === 'nearest' ? 'date' : sort);
    } else {
      changeSort('nearest');
    }
  }

  return {
    filters,
    sort,
    isNearMe,
    position: isNearMe ? position : null,
    queryArgs: {
      ...buildFilterArgs(filters, { travelRadiusKm, formatters }),
      ...(isNearMe && position),
    },
    hasFilters: !isEqual(filters, NO_FILTERS),
    isPositionUnavailable: isNearMe && position === null,
    changeSort,
    toggleNearMe,
    changeFilters: changes => setFilters(current => ({ ...current, ...changes })),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
