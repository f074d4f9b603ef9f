import { cross, range, sort, sum } from 'd3-array';

// A list of trait classes holds the pace class and then these habits, as the view rider_traits does.
const HABITS = [
  { name: 'distance', classCount: 4, weight: 2 },
  { name: 'climbing', classCount: 3, weight: 1 },
  { name: 'days', classCount: 3, weight: 2 },
  { name: 'startHour', classCount: 3, weight: 1 },
];
const PACE_WEIGHT = 4;
const TRAIT_WEIGHTS = [PACE_WEIGHT, ...HABITS.map(habit => habit.weight)];
const MAX_DIFFERENCE = 7;

export const SIMILARITY_REASONS = [
  'same_pace',
  'slightly_faster',
  'slightly_slower',
  'similar_habits',
  'same_area',
];

function computeDifference(traitClasses, otherClasses) {
  return sum(
    TRAIT_WEIGHTS,
    (weight, index) => weight * Math.abs(traitClasses[index] - otherClasses[index]),
  );
}

/** Returns every list of trait classes that counts as similar to `traitClasses`, closest first. */
export function listSimilarTraitClasses(traitClasses) {
  const [paceClass] = traitClasses;
  const candidates = cross(
    [paceClass - 1, paceClass, paceClass + 1],
    ...HABITS.map(habit => range(habit.classCount)),
  );
  const getDifference = candidate => computeDifference(traitClasses, candidate);
  return sort(
    candidates.filter(candidate => getDifference(candidate) <= MAX_DIFFERENCE),
    getDifference,
  );
}

function getPaceReason([paceClass], [otherPaceClass]) {
  if (paceClass === otherPaceClass) {
    return 'same_pace';
  }
  return otherPaceClass > paceClass ? 'slightly_faster' : 'slightly_slower';
}

// Habits are private. Any one of them may differ, so the result implies none in particular.
function hasSimilarHabits([, ...habitClasses], [, ...otherHabitClasses]) {
  return sum(habitClasses, (habitClass, index) => habitClass !== otherHabitClasses[index]) <= 1;
}

/** Both riders are `{traitClasses, area}`. */
export function listSimilarityReasons(viewer, rider) {
  return [
    getPaceReason(viewer.traitClasses, rider.traitClasses),
    hasSimilarHabits(viewer.traitClasses, rider.traitClasses) && 'similar_habits',
    viewer.area === rider.area && 'same_area',
  ].filter(Boolean);
}
