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

function listInterpretations(text) {
  return NOTATIONS.filter(({ pattern }) => pattern.test(text))
    .map(({ thousandsSeparator }) => text.split(thousandsSeparator).join('').replace(',', '.'))
    .map(Number)
    .filter(Number.isFinite);
}

/**
 * Parses a number as people type it. "1,200" and "1.200" each mean either 1200 or 1.2, so such
 * text is ambiguous unless `isPlausible` rejects one of the two.
 *
 * @param {string} text
 * @param {(value: number) => boolean} [isPlausible] Whether the field could hold `value`.
 * @returns {{value: number} | {error: 'empty'|'invalid'|'ambiguous', candidates?: number[]}}
 */
export function parseTypedNumber(text, isPlausible = () => true) {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return { error: 'empty' };
  }
  const interpretations = listInterpretations(normalizedText);
  if (interpretations.length === 0) {
    return { error: 'invalid' };
  }
  const candidates = interpretations.filter(isPlausible);
  if (candidates.length > 1) {
    return { error: 'ambiguous', candidates };
  }
  return { value: candidates[0] ?? interpretations.at(-1) };
}
