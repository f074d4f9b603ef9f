import { RIDE_LIMITS } from './rideSteps';

const USUAL_RANGE_KMH = { minKmh: 14, maxKmh: 34 };
const MARGIN_KMH = 3;

/** The band as the slider's `[lower, upper]`, in whole units of the rider's speed. */
export function convertBandToDisplay({ minKmh, maxKmh }, { convertToDisplay }) {
  return [minKmh, maxKmh].map(speedKmh => Math.round(convertToDisplay('speed', speedKmh)));
}

export function convertBandFromDisplay(speeds, { convertFromDisplay }) {
  const { minimum, maximum } = RIDE_LIMITS.paceMinKmh;
  const [minKmh, maxKmh] = speeds.map(speed =>
    Number(convertFromDisplay('speed', speed).toFixed(1)),
  );
  return { minKmh: Math.max(minimum, minKmh), maxKmh: Math.min(maximum, maxKmh) };
}

/**
 * The slider's `{min, max}` in the rider's units: USUAL_RANGE_KMH, widened to hold the band and its
 * margin. The API's whole range would give too low a resolution.
 */
export function computeSliderScale({ minKmh, maxKmh }, { convertToDisplay }) {
  const { minimum, maximum } = RIDE_LIMITS.paceMinKmh;
  const lowerKmh = Math.max(minimum, Math.min(USUAL_RANGE_KMH.minKmh, minKmh - MARGIN_KMH));
  const upperKmh = Math.min(maximum, Math.max(USUAL_RANGE_KMH.maxKmh, maxKmh + MARGIN_KMH));
  return {
    min: Math.ceil(convertToDisplay('speed', lowerKmh)),
    max: Math.floor(convertToDisplay('speed', upperKmh)),
  };
}
