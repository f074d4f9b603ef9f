import { cumsum } from 'd3-array';
import { METRES_PER_DEGREE } from '../../src/domain/geometry.js';

const START = { lat: 35.68, lon: 139.77, elevationM: 1000 };

/** A point every 100 m due north, along `slopes`: pairs of `[lengthKm, gradientPercent]`. */
export function buildSlopedCoordinates(slopes) {
  const risesM = slopes.flatMap(([lengthKm, gradientPercent]) =>
    Array(Math.round(lengthKm * 10)).fill(gradientPercent),
  );
  return Array.from(cumsum([START.elevationM, ...risesM]), (elevationM, index) => ({
    lat: START.lat + (index * 100) / METRES_PER_DEGREE,
    lon: START.lon,
    elevationM,
  }));
}
