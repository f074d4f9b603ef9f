import { z } from 'zod';
import { countCharacters } from '../../i18n/countCharacters';
import { i18n } from '../../i18n/i18n';
import { formatTrimmedNumber, roundDown, roundUp } from '../../i18n/numbers';
import { parseTypedNumber } from '../../i18n/parseTypedNumber';

const PARSE_ERROR_KEYS = {
  empty: 'validation.required',
  invalid: 'validation.number',
  ambiguous: 'validation.ambiguousNumber',
};

function describeParseError({ error, candidates: [first, second] = [] }) {
  return i18n.t(PARSE_ERROR_KEYS[error], { first, second });
}

function describeLimit(messageKey, limit, unit = '') {
  return i18n.t(messageKey, { limit: `${formatTrimmedNumber(limit)} ${unit}`.trim() });
}

/** Limits in messages are rounded inwards, so that typing the stated limit is accepted. */
function findValueError(value, { minimum, maximum, isInteger, unit }) {
  if (value < minimum) {
    return describeLimit('validation.tooSmall', roundUp(minimum, 2), unit);
  }
  if (value > maximum) {
    return describeLimit('validation.tooBig', roundDown(maximum, maximum < 1000 ? 1 : 0), unit);
  }
  return isInteger && !Number.isInteger(value) ? i18n.t('validation.integer') : undefined;
}

/** Trims text, and measures its length in code points as the server does. */
export function createTextSchema({ minLength = 0, maxLength }) {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const characterCount = countCharacters(text);
      if (characterCount < minLength) {
        context.addIssue({ code: 'too_small', origin: 'string', minimum: minLength });
      }
      if (characterCount > maxLength) {
        context.addIssue({ code: 'too_big', origin: 'string', maximum: maxLength });
      }
    });
}

/**
 * Turns typed text into a number.
 *
 * @param {object} options
 * @param {number} [options.minimum]
 * @param {number} [options.maximum]
 * @param {boolean} [options.isInteger]
 * @param {boolean} [options.expectsInteger] Reads "1,200" as 1200 while still accepting "12.5".
 * @param {string} [options.unit] Follows a limit in a message.
 * @param {number|null} [options.emptyValue] The result for blank text, which is otherwise refused.
 */
export function createNumberSchema({
  isInteger,
  expectsInteger = isInteger,
  emptyValue,
  ...limits
}) {
  return z.string().transform((text, context) => {
    const result = parseTypedNumber(text, { expectsInteger });
    if (result.error === 'empty' && emptyValue !== undefined) {
      return emptyValue;
    }
    const message = result.error
      ? describeParseError(result)
      : findValueError(result.value, { isInteger, ...limits });
    if (message) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return result.value;
  });
}

/** Turns text typed in the rider's units into a number. Limits and results are in API units. */
export function createMeasurementSchema({ quantity, formatters, minimum, maximum, emptyValue }) {
  const { convertToDisplay, convertFromDisplay, getUnitLabel } = formatters;
  return createNumberSchema({
    minimum: convertToDisplay(quantity, minimum),
    maximum: convertToDisplay(quantity, maximum),
    unit: getUnitLabel(quantity),
    expectsInteger: quantity === 'elevation' || quantity === 'rides',
    emptyValue: emptyValue === undefined ? undefined : null,
  }).transform(value => (value === null ? emptyValue : convertFromDisplay(quantity, value)));
}
