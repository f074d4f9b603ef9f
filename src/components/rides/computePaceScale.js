const MIN_MARGIN_KMH = 3;
// Keeps the labels of the scale's ends clear of the band's labels.
const MARGIN_RATIO = 0.45;

/** A linear scale around `speedsKmh`. `getPercent` gives a speed's position on it. */
export function computePaceScale(speedsKmh) {
  const lowestKmh = Math.min(...speedsKmh);
  const highestKmh = Math.max(...speedsKmh);
  const marginKmh = Math.max(MIN_MARGIN_KMH, (highestKmh - lowestKmh) * MARGIN_RATIO);
  const minKmh = Math.max(0, Math.floor(lowestKmh - marginKmh));
  const maxKmh = Math.ceil(highestKmh + marginKmh);

  return {
    minKmh,
    maxKmh,
    getPercent: speedKmh => (100 * (speedKmh - minKmh)) / (maxKmh - minKmh),
  };
}
