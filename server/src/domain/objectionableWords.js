import { deburr } from 'es-toolkit';
import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  pattern,
  RegExpMatcher,
} from 'obscenity';

/** Entries of `englishDataset` whose patterns match names, towns or ordinary words. */
const EXCLUDED_ENTRIES = [
  ...['abeed', 'abo', 'anal', 'boob', 'cum', 'dick', 'dyke', 'hentai', 'hooker', 'negro'],
  ...['prick', 'scat', 'semen', 'sex'],
];
const ALLOWED_PHRASE_PATTERN =
  /\b(ass ?savers?|assy|bich|cock (inn|up)|fk|fu|oilseed rape|rape (blossom|field|flower)s?|rapped?|tit)\b/g;
const PREFIX_PATTERN = /^(|bull|cluster|dip|dumb|horse|jack|mother)$/;
const SUFFIX_PATTERN =
  /^(|e?[ds]|ers?|ing?|y|ies|ity|ots?|io|ate|ation|bags?|face|heads?|holes?|uckers?)$/;
// The matcher reads Cyrillic and Greek homoglyphs, digits, @ and $ as Latin letters.
const ENGLISH_WORD_PATTERN = /(?:[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}\d@$]|\b[*!]\b)+/gu;
const KATAKANA_WORD_PATTERN = /[\p{sc=Katakana}ー]+/gu;

const KATAKANA_WORDS = new Set([
  ...['オナニー', 'オマンコ', 'ガイジ', 'キチガイ', 'ザーメン', 'セックス', 'セフレ', 'チャンコロ'],
  ...['チンコ', 'チンポ', 'ニガー', 'ファック', 'フェラチオ', 'マンコ', 'ヤリマン', 'レイプ'],
]);
/** Kanji and hiragana have no word boundaries, so lookarounds exclude the ordinary words. */
const JAPANESE_PATTERNS = [
  /死ね(?![ずそたてなばまるん])/,
  /ぶ[っち]殺[さしすせそ]?|殺すぞ|殺してやる/,
  /強姦|援助交際|肉便器|支那人|穢多/,
  /(?<![いきは行聞履書])きちがい/,
  /(?<![かがぱ])ちん[こぽ](?![うん])/,
  /(おまんこ|(?<![\p{sc=Hiragana}\d])まんこ)(?![うえこ])/u,
];

const englishMatcher = new RegExpMatcher({
  ...new DataSet()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => EXCLUDED_ENTRIES.includes(metadata.originalWord))
    .addPhrase(phrase => phrase.addPattern(pattern`|anal|`).addPattern(pattern`dickhead`))
    .build(),
  ...englishRecommendedTransformers,
});

/** The matcher also finds substrings, as in Fukui, so a match counts only with a known affix. */
function findEnglishWord(text) {
  // A number such as 455 or A55 would be read as leetspeak.
  const words = text.replace(/\d{2,}/g, ' ').match(ENGLISH_WORD_PATTERN) ?? [];
  const line = words.join(' ').replace(ALLOWED_PHRASE_PATTERN, '');
  for (const { startIndex, endIndex } of englishMatcher.getAllMatches(line, true)) {
    const prefix = line.slice(0, startIndex).split(' ').at(-1);
    const [ending, , suffix] = line.slice(endIndex).match(/^(.)\1*(\S*)/);
    if (PREFIX_PATTERN.test(prefix) && SUFFIX_PATTERN.test(suffix)) {
      return prefix + line.slice(startIndex, endIndex) + ending;
    }
  }
  return undefined;
}

function findJapaneseWord(text) {
  return (
    text.match(KATAKANA_WORD_PATTERN)?.find(word => KATAKANA_WORDS.has(word)) ??
    JAPANESE_PATTERNS.map(wordPattern => text.match(wordPattern)?.[0]).find(Boolean)
  );
}

/** Returns an objectionable English or Japanese word of `text`, normalised, or undefined. */
export function findObjectionableWord(text) {
  const normalizedText = deburr(text)
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFKC')
    .toLowerCase();
  return findEnglishWord(normalizedText) ?? findJapaneseWord(normalizedText);
}
