import { KM_PER_MILE, METRES_PER_FOOT } from './units.js';

/**
 * By a profile's `units`: the most that a value differs from the whole number on a ride card,
 * in km (and km/h) and in metres.
 */
export const ROUNDING_MARGINS = {
  metric: { km: 0.5, m: 0.5 },
  imperial: { km: KM_PER_MILE / 2, m: METRES_PER_FOOT / 2 },
};
