const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

function convertToHiragana(katakana) {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ァ-ヶ]/g, convertToHiragana)
    .toLowerCase()
    .trim();
}

/** Matches `label` and `keywords`, ignoring case, accents, character width and kana type. */
export function filterOptions(options, searchText) {
  const normalizedSearchText = normalizeText(searchText);
  return options.filter(({ label, keywords = [] }) =>
    normalizeText([label, keywords].flat().join(' ')).includes(normalizedSearchText),
  );
}
