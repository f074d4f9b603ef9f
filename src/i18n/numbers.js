const SIGNIFICANT_DIGIT_COUNT = 12;

const numberFormatsByKey = new Map();

/** English and Japanese share one number format. Instances are cached: Hermes builds them slowly. */
function getNumberFormat(minimumFractionDigits, maximumFractionDigits) {
  const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
  if (!numberFormatsByKey.has(key)) {
    const options = { minimumFractionDigits, maximumFractionDigits };
    numberFormatsByKey.set(key, new Intl.NumberFormat('en-US', options));
  }
  return numberFormatsByKey.get(key);
}

/** Discards floating-point error first, so that 1.1 * 100 is not rounded up to 111. */
function roundWith(roundToInteger, value, fractionDigits) {
  const scale = 10 ** fractionDigits;
  const scaledValue = Number((value * scale).toPrecision(SIGNIFICANT_DIGIT_COUNT));
  // Adding 0 turns -0 into 0.
  return roundToInteger(scaledValue) / scale + 0;
}

export function roundUp(value, fractionDigits) {
  return roundWith(Math.ceil, value, fractionDigits);
}

export function roundDown(value, fractionDigits) {
  return roundWith(Math.floor, value, fractionDigits);
}

/** Formats with exactly `fractionDigits` decimals: 61 gives "61.0" for one decimal. */
export function formatNumber(value, fractionDigits = 0) {
  const roundedValue = roundWith(Math.round, value, fractionDigits);
  return getNumberFormat(fractionDigits, fractionDigits).format(roundedValue);
}

/** Formats an already rounded value without trailing zeros: "200", "124.3". */
export function formatTrimmedNumber(value) {
  return getNumberFormat(0, 2).format(value);
}
