/** Each notation has a pattern for the whole text, and names its thousands separator. */
const NOTATIONS = [
  { pattern: /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/, thousandsSeparator: '' },
  { pattern: /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/, thousandsSeparator: ',' },
  { pattern: /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/, thousandsSeparator: '.' },
  { pattern: /^[+-]?[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/, thousandsSeparator: ' ' },
];

/** NFKC maps full-width characters to ASCII. A Japanese keyboard types 。、ー for . , - keys. */
function normalizeText(text) {
  return text
    .normalize('NFKC')
    .trim()
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .replace(/[ー−]/g, '-');
}

/** The interpretation without a thousands separator comes first. */
function listInterpretations(text) {
  return NOTATIONS.filter(({ pattern }) => pattern.test(text))
    .map(({ thousandsSeparator }) => text.split(thousandsSeparator).join('').replace(',', '.'))
    .map(Number)
    .filter(Number.isFinite);
}

/**
 * Parses a number as people type it. One separator before exactly three digits could mark decimals
 * or thousands. It marks thousands when `expectsInteger` is set. Otherwise a point marks decimals,
 * as it does everywhere in the app, and a comma is ambiguous.
 *
 * @param {string} text
 * @returns {{value: number} | {error: 'empty'|'invalid'|'ambiguous', candidates?: number[]}}
 */
export function parseTypedNumber(text, { expectsInteger = false } = {}) {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return { error: 'empty' };
  }
  const candidates = listInterpretations(normalizedText);
  if (candidates.length === 0) {
    return { error: 'invalid' };
  }
  if (expectsInteger) {
    return { value: candidates.at(-1) };
  }
  if (candidates.length > 1 && normalizedText.includes(',')) {
    return { error: 'ambiguous', candidates };
  }
  return { value: candidates[0] };
}
