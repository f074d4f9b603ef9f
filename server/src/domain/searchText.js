const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

function convertKatakanaToHiragana(text) {
  return text.replace(/[ァ-ヶ]/g, character =>
    String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
  );
}

// The range holds Latin diacritics only, so kana keep their voicing marks.
function removeDiacritics(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/** Romanisations differ in long vowels (Toukyou, Oosaka) and in n before b or p (Shimbashi). */
function foldRomanisation(text) {
  return text
    .replace(/o[ou]+/g, 'o')
    .replace(/u+/g, 'u')
    .replace(/m(?=[bp])/g, 'n');
}

/**
 * Splits text into normalised words, which are equal for spellings that differ only in width,
 * case, diacritics, kana script, long vowels or punctuation.
 */
export function splitSearchWords(text) {
  const foldedText = convertKatakanaToHiragana(removeDiacritics(text).toLowerCase())
    .replace(/ー/g, '')
    // 茅ヶ崎, 茅ケ崎 and 茅が崎 are one name.
    .replace(/(?<=\p{Script=Han})[ゖゕけ](?=\p{Script=Han}|$)/gu, 'が');
  return foldRomanisation(foldedText).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Returns the normalised words of `text` without separators, since Japanese is typed without. */
export function normalizeSearchText(text) {
  return splitSearchWords(text).join('');
}

/**
 * Returns the distinct pairs of adjacent characters in `normalizedText`. A text contains a query
 * only if it has all of the query's bigrams, which a GIN index on `text[]` can test with `@>`.
 */
export function computeBigrams(normalizedText) {
  const characters = [...normalizedText];
  return [...new Set(characters.slice(1).map((character, index) => characters[index] + character))];
}
