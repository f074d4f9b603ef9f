import { sumBy } from 'es-toolkit';

const MEETING_LEAD_MINUTES = 10;
// The pace band is a moving average. The allowance for traffic lights is assumed, not measured.
const TRAFFIC_LIGHT_FACTOR = 1.1;
const ROUNDING_STEP_MINUTES = 5;
const MINUTES_PER_HOUR = 60;
const MS_PER_MINUTE = 60_000;

/** The times of a stored ride. `finishAt` and each `arrivalAt` are at the middle of its band. */
export function buildTimeline(ride) {
  const speedKmh = (ride.paceMinKmh + ride.paceMaxKmh) / 2;
  return {
    meetAt: addMinutes(ride.startAt, -MEETING_LEAD_MINUTES),
    stops: ride.stops.map(({ timeShare, ...stop }, index) => ({
      ...stop,
      arrivalAt: getArrivalAt(ride, {
        speedKmh,
        timeShare,
        earlierStops: ride.stops.slice(0, index),
      }),
    })),
    finishAt: getFinishAt(ride, speedKmh),
    earliestFinishAt: getFinishAt(ride, ride.paceMaxKmh),
    latestFinishAt: getFinishAt(ride, ride.paceMinKmh),
  };
}

export function getFinishAt(ride, speedKmh) {
  return getArrivalAt(ride, { speedKmh, timeShare: 1, earlierStops: ride.stops });
}

function getArrivalAt({ startAt, distanceKm }, { speedKmh, timeShare, earlierStops }) {
  const movingMinutes = (MINUTES_PER_HOUR * timeShare * distanceKm) / speedKmh;
  const minutes =
    movingMinutes * TRAFFIC_LIGHT_FACTOR + sumBy(earlierStops, stop => stop.durationMinutes);
  return addMinutes(startAt, Math.round(minutes / ROUNDING_STEP_MINUTES) * ROUNDING_STEP_MINUTES);
}

function addMinutes(instant, minutes) {
  return new Date(instant.getTime() + minutes * MS_PER_MINUTE);
}
