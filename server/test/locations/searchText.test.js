import { describe, expect, it } from 'vitest';
import {
  computeBigrams,
  normalizeSearchText,
  splitSearchWords,
} from '../../src/domain/searchText.js';

describe('normalizeSearchText', () => {
  it.each([
    ['katakana', 'シブヤ', 'しぶや'],
    ['half-width katakana', 'ｼﾌﾞﾔ', 'しぶや'],
    ['full-width capitals', 'ＳＨＩＢＵＹＡ', 'shibuya'],
    ['macrons', 'Tōkyō', 'tokyo'],
    ['spelled-out long vowels', 'Toukyou', 'tokyo'],
    ['the long vowel mark', 'スカイツリー', 'すかいつり'],
    ['m before b', 'Shimbashi', 'shinbashi'],
    ['the small ke', '茅ヶ崎', '茅が崎'],
    ['spaces and punctuation', ' Futako-Tamagawa ', 'futakotamagawa'],
  ])('folds %s', (_variation, text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });

  it('removes LIKE wildcards', () => {
    expect(normalizeSearchText('%_\\')).toBe('');
  });
});

describe('splitSearchWords', () => {
  it('splits at an ideographic space', () => {
    expect(splitSearchWords('渋谷\u3000公園')).toEqual(['渋谷', '公園']);
  });
});

describe('computeBigrams', () => {
  it('returns each pair of adjacent characters once', () => {
    expect(computeBigrams('banana')).toEqual(['ba', 'an', 'na']);
  });

  it('keeps a surrogate pair whole', () => {
    expect(computeBigrams('𠮷野家')).toEqual(['𠮷野', '野家']);
  });
});
