import { ascending, sort } from 'd3-array';
import { isActiveState } from './rideRoles.js';
import { findClashingRide } from './rideSchedule.js';
import { computeDistanceToRideKm } from './searchArea.js';

/** The width of the rings around a rider in which the hero is looked for, nearest first. */
export const HERO_RING_KM = 100;

const GROUP_INDEXES = { good_match: 0, easy: 1, stretch: 1, too_hard: 2 };

/** Orders rows of a search by fit, each with a `verdict`: by verdict group, and then as the search. */
export function compareByVerdict(first, second) {
  return (
    GROUP_INDEXES[first.verdict] - GROUP_INDEXES[second.verdict] ||
    first.sortValue - second.sortValue ||
    first.startAt - second.startAt ||
    ascending(first.id, second.id)
  );
}

/** Of the eligible `rides` in the nearest ring that has one, the first by verdict; else undefined. */
export function selectHeroRide(rides, { origin, ownRides }) {
  const getRingIndex = ride => Math.floor(computeDistanceToRideKm(origin, ride) / HERO_RING_KM);
  const sortedRides = sort(rides.toSorted(compareByVerdict), getRingIndex);
  return sortedRides.find(ride => canBeHero(ride, ownRides));
}

/** Whether no ride with a lower score than all of `rides` could be selected as the hero. */
export function containsFinalHero(rides, { origin, ownRides }) {
  return rides.some(
    ride =>
      ride.verdict === 'good_match' &&
      computeDistanceToRideKm(origin, ride) < HERO_RING_KM &&
      canBeHero(ride, ownRides),
  );
}

function canBeHero(ride, ownRides) {
  const isDeclinedOrLeft = ownRides.some(
    ({ id, viewerState }) => id === ride.id && !isActiveState(viewerState),
  );
  return ride.verdict !== 'too_hard' && !isDeclinedOrLeft && !findClashingRide(ride, ownRides);
}
