import { splitSearchWords } from './searchText.js';

const KANJI_DIGITS = '〇一二三四五六七八九';
const CJK_CHARACTERS = String.raw`\p{Script=Han}\p{Script=Hiragana}`;
const TOKEN_PATTERN = new RegExp(String.raw`\d+|[${CJK_CHARACTERS}]|[^\d${CJK_CHARACTERS}]+`, 'gu');
const POSTAL_CODE_PATTERN = /(?<![\d-])(\d{3})[\p{Dash}ー ]?(\d{4})(?!\d)/u;
const MAX_PHRASE_TOKEN_COUNT = 16;

function parseKanjiNumber(text) {
  const [units, tens] = text.split('十').reverse();
  const tensValue = tens === undefined ? 0 : KANJI_DIGITS.indexOf(tens || '一');
  return 10 * tensValue + KANJI_DIGITS.indexOf(units);
}

/** Reduces 神南一丁目2番3号, 神南１ー２ー３ and "Jinnan 1-chome 2-3" to the name and three numbers. */
function simplifyBlockNumbers(text) {
  return text
    .normalize('NFKC')
    .replace(/([二三四五六七八九]?十)?[一二三四五六七八九]?(?=丁目)/g, numeral =>
      numeral ? parseKanjiNumber(numeral) : '',
    )
    .replace(/(?<=\d)(丁目|番地?|号|[ーの](?=\d)|[- ]?ch[oō]me)/gi, ' ');
}

/** A token is a word, a number or one Japanese character: a name can start or end at any token. */
function splitTokens(text) {
  return splitSearchWords(simplifyBlockNumbers(text)).flatMap(word => word.match(TOKEN_PATTERN));
}

// A hyphen keeps the numbers of 1-23 apart from those of 12-3.
function joinTokens(tokens) {
  return tokens
    .join(' ')
    .replace(/(?<=\d) (?=\d)/g, '-')
    .replaceAll(' ', '');
}

function listPhrases(tokens, maxTokenCount) {
  const phrases = new Set();
  for (let start = 0; start < tokens.length; start += 1) {
    for (let end = start + 1; end <= Math.min(tokens.length, start + maxTokenCount); end += 1) {
      phrases.add(joinTokens(tokens.slice(start, end)));
    }
  }
  return [...phrases];
}

export function normalizeLocationName(name) {
  return joinTokens(splitTokens(name));
}

/**
 * @returns {{postalCode: ?string, text: string, phrases: string[], terms: string[]}} `text` is the
 *   normalised query without its Japanese postal code. `phrases` are its parts that could be a
 *   name, and `terms` are its tokens and their adjacent pairs.
 */
export function parseLocationQuery(query) {
  const halfWidthQuery = query.normalize('NFKC');
  const tokens = splitTokens(halfWidthQuery.replace(POSTAL_CODE_PATTERN, ' '));
  return {
    postalCode: POSTAL_CODE_PATTERN.exec(halfWidthQuery)?.slice(1).join('') ?? null,
    text: joinTokens(tokens),
    phrases: listPhrases(tokens, MAX_PHRASE_TOKEN_COUNT).filter(
      phrase => phrase.length > 1 && /\p{L}/u.test(phrase),
    ),
    terms: listPhrases(tokens, 2),
  };
}

/** Returns a result of `parseLocationQuery` with one of its `phrases` removed. */
export function removePhrase({ text, phrases, terms }, phrase) {
  const remainingText = text.replaceAll(phrase, '');
  const isRemaining = part => remainingText.includes(part);
  return {
    text: remainingText,
    phrases: phrases.filter(isRemaining),
    terms: terms.filter(isRemaining),
  };
}
