import { getFilterRange } from '../../components/rangeFilters';

/** `origin` is `{lat, lon}`, or `{}` for the rider's home. `distanceIndex` selects a distance range. */
export const NO_FILTERS = {
  origin: null,
  isEasy: false,
  tag: null,
  area: null,
  distanceIndex: null,
  difficulty: null,
};

const MAX_EASY_DIFFICULTY = 2;

export function hasActiveFilter(filters) {
  return Object.keys(NO_FILTERS).some(name => filters[name] !== NO_FILTERS[name]);
}

export function buildQueryArgs(filters, formatters) {
  const { origin, isEasy, tag, area, distanceIndex, difficulty } = filters;
  const { min, max } = getFilterRange('distance', distanceIndex, formatters);
  return {
    ...(origin && { sort: 'nearest', ...origin }),
    ...(isEasy && { maxDifficulty: MAX_EASY_DIFFICULTY }),
    ...(difficulty && { minDifficulty: difficulty, maxDifficulty: difficulty }),
    ...(tag && { tag }),
    ...(area && { area }),
    ...(min && { minDistanceKm: min }),
    ...(max && { maxDistanceKm: max }),
  };
}
