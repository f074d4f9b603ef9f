import { range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { METRES_PER_DEGREE } from '../../src/domain/geometry.js';
import { buildRouteFromFile } from '../../src/domain/trackRoute.js';
import { computeActivityTotals } from '../../src/domain/trackTotals.js';

const START_TIME_MS = Date.UTC(2026, 4, 2, 22);
const RIDE = { durationS: 600, speedMps: 5 };
const WAIT = { durationS: 60, speedMps: 0 };
const TRAIN = { durationS: 400, speedMps: 25 };

/** A track due north with one point a second, at the speed and gradient of each of `legs` in turn. */
function buildTrack(...legs) {
  const steps = legs.flatMap(leg => range(leg.durationS).map(() => leg));
  let distanceM = 0;
  let elevationM = 1000;
  return [{ speedMps: 0 }, ...steps].map(({ speedMps, gradient = 0 }, index) => {
    distanceM += speedMps;
    elevationM += speedMps * gradient;
    const timeMs = START_TIME_MS + index * 1000;
    return { lat: 35 + distanceM / METRES_PER_DEGREE, lon: 139, elevationM, timeMs };
  });
}

function shiftElevations(points, getOffsetM) {
  return points.map((point, index) => ({
    ...point,
    elevationM: point.elevationM + getOffsetM(index),
  }));
}

function repeatPositions(points, fixIntervalS) {
  return points.map((point, index) => ({
    ...point,
    lat: points[index - (index % fixIntervalS)].lat,
  }));
}

describe('repeated positions', () => {
  it.each([2, 10])('measures from fix to fix when they are %i s apart', fixIntervalS => {
    const totals = computeActivityTotals([repeatPositions(buildTrack(RIDE), fixIntervalS)]);

    expect(totals).toMatchObject({ distanceKm: 3, movingTimeS: 600 });
  });

  it('takes a position that lasts over 10 s for a standstill', () => {
    const points = buildTrack(RIDE, { durationS: 10, speedMps: 0 }, { ...RIDE, speedMps: 12 });

    expect(computeActivityTotals([points]).movingTimeS).toBe(1200);
  });
});

describe('drift', () => {
  const buildDrift = durationS =>
    range(durationS / 10).map(index => ({ durationS: 10, speedMps: index % 2 === 0 ? 1 : -1 }));

  it('adds nothing during a stop of 300 s, which takes in up to 60 m of riding', () => {
    const totals = computeActivityTotals([buildTrack(RIDE, ...buildDrift(300), RIDE)]);

    expect(totals.distanceKm).toBeCloseTo(5.97, 1);
    expect(totals.movingTimeS).toBeCloseTo(1192, -1);
  });

  it('counts during a shorter stop', () => {
    const totals = computeActivityTotals([buildTrack(RIDE, ...buildDrift(200), RIDE)]);

    expect(totals).toMatchObject({ distanceKm: 6.2, movingTimeS: 1400 });
  });

  it('is no movement on its own', () => {
    expect(computeActivityTotals([buildTrack(...buildDrift(600))]).errorCode).toBe('NO_MOVEMENT');
  });
});

describe('vehicles', () => {
  const departure = { durationS: 100, speedMps: 10 };

  it('leaves out a train from the standstill before it to the one after it', () => {
    const totals = computeActivityTotals([buildTrack(RIDE, WAIT, departure, TRAIN, WAIT, RIDE)]);

    expect(totals).toMatchObject({ distanceKm: 6, movingTimeS: 1200, vehicleDistanceKm: 11 });
  });

  it('leaves out a hop between stations that is too short to be recognised alone', () => {
    const hop = { durationS: 100, speedMps: 20 };

    const totals = computeActivityTotals([buildTrack(RIDE, WAIT, hop, WAIT, TRAIN)]);

    expect(totals).toMatchObject({ distanceKm: 3, vehicleDistanceKm: 12 });
  });

  it('keeps a sprint in a recording without a vehicle', () => {
    const sprint = { durationS: 100, speedMps: 20 };

    expect(computeActivityTotals([buildTrack(RIDE, WAIT, sprint)]).distanceKm).toBe(5);
  });

  it('starts the ride after a train that the recording begins with', () => {
    const { startedAt } = computeActivityTotals([buildTrack(TRAIN, WAIT, RIDE)]);

    expect(startedAt).toEqual(new Date(START_TIME_MS + 401_000));
  });

  it('keeps a long descent at 72 km/h', () => {
    const descent = { durationS: 400, speedMps: 20, gradient: -0.07 };

    const totals = computeActivityTotals([buildTrack(RIDE, descent)]);

    expect(totals).toMatchObject({ distanceKm: 11, vehicleDistanceKm: 0 });
  });

  it.each([
    ['nothing else', [TRAIN]],
    ['a walk along the platform', [{ durationS: 100, speedMps: 1.2 }, WAIT, TRAIN]],
  ])('refuses a train with %s', (_name, legs) => {
    expect(computeActivityTotals([buildTrack(...legs)]).errorCode).toBe('VEHICLE_TRIP');
  });
});

describe('elevations', () => {
  const flatLeg = { durationS: 200, speedMps: 5 };
  const hill = buildTrack(flatLeg, { ...RIDE, gradient: 0.05 }, flatLeg);
  const addSpike = points => shiftElevations(points, index => (index === 100 ? 800 : 0));
  const addNoise = points => shiftElevations(points, index => (index % 2 === 0 ? 3 : -3));

  it.each([
    ['no fault', hill],
    ['a spike', addSpike(hill)],
    ['a recalibration', shiftElevations(hill, index => (index >= 100 ? 60 : 0))],
    ['noise', addNoise(hill)],
  ])('measures a hill of 150 m with %s', (_name, points) => {
    expect(computeActivityTotals([points]).elevationGainM).toBeCloseTo(150, -1);
  });

  it('corrects a wrong first elevation, not all the others', () => {
    const points = shiftElevations(buildTrack(RIDE), index => (index === 0 ? -1000 : 0));

    expect(new Set(computeActivityTotals([points]).elevationProfile)).toEqual(new Set([1000]));
  });

  it.each([
    ['a spike', addSpike],
    ['noise', addNoise],
  ])('removes %s from a route file', (_name, addFault) => {
    const coordinates = addFault(hill).map(({ timeMs, ...point }) => point);

    expect(buildRouteFromFile({ coordinates }).elevationGainM).toBeCloseTo(150, -1);
  });
});
