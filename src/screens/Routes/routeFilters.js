/** `origin` is `{lat, lon}`, or `{}` for the rider's home. `distanceIndex` selects a distance range. */
export const NO_FILTERS = {
  origin: null,
  isEasy: false,
  tag: null,
  area: null,
  distanceIndex: null,
  difficulty: null,
};

/** Round numbers in each system's own distance unit. */
export const DISTANCE_RANGES = {
  metric: [{ max: 50 }, { min: 50, max: 100 }, { min: 100, max: 150 }, { min: 150 }],
  imperial: [{ max: 30 }, { min: 30, max: 60 }, { min: 60, max: 100 }, { min: 100 }],
};

const MAX_EASY_DIFFICULTY = 2;

export function hasActiveFilter(filters) {
  return Object.keys(NO_FILTERS).some(name => filters[name] !== NO_FILTERS[name]);
}

export function buildQueryArgs(filters, { units, convertFromDisplay }) {
  const { origin, isEasy, tag, area, distanceIndex, difficulty } = filters;
  const { min, max } = DISTANCE_RANGES[units][distanceIndex] ?? {};
  return {
    ...(origin && { sort: 'nearest', ...origin }),
    ...(isEasy && { maxDifficulty: MAX_EASY_DIFFICULTY }),
    ...(difficulty && { minDifficulty: difficulty, maxDifficulty: difficulty }),
    ...(tag && { tag }),
    ...(area && { area }),
    ...(min && { minDistanceKm: convertFromDisplay('distance', min) }),
    ...(max && { maxDistanceKm: convertFromDisplay('distance', max) }),
  };
}
