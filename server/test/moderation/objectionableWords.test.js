import { describe, expect, it } from 'vitest';
import { toKatakana } from 'wanakana';
import { findObjectionableWord } from '../../src/domain/objectionableWords.js';
import { listJapaneseMunicipalities } from '../../src/geodata/gazetteer/japaneseMunicipalities.js';
import { listMeetingPoints } from '../../src/geodata/gazetteer/meetingPoints.js';
import { listWorldTowns } from '../../src/geodata/gazetteer/worldTowns.js';

it.each([
  ['What a FUCKING hill!', 'fucking'],
  ['Fukui is shit', 'shit'],
  ['motherfucker', 'motherfucker'],
  ['Whore!', 'whore'],
  ['dickhead', 'dickhead'],
  ['big_asshole99', 'asshole'],
  ['faggots', 'faggots'],
  ['fuuuckkk', 'fuuuckkk'],
  ['f*ck', 'f*ck'],
  ['sh!t', 'sh!t'],
  ['n1gger', 'n1gger'],
  ['fück', 'fuck'],
  ['ｆｕｃｋ', 'fuck'],
  ['fu\u200Bck', 'fuck'],
  ['あいつはbitchだ', 'bitch'],
  ['お前死ねよ', '死ね'],
  ['このｷﾁｶﾞｲが', 'キチガイ'],
  ['きちがいだ', 'きちがい'],
  ['ぶっ殺すぞ', 'ぶっ殺す'],
  ['ちんこ', 'ちんこ'],
])('finds in "%s" the word %s', (text, expectedWord) => {
  expect(findObjectionableWord(text)).toBe(expectedWord);
});

describe('accepts', () => {
  it('every town and meeting point of the gazetteer, in every script', async () => {
    const municipalities = await listJapaneseMunicipalities();
    const japaneseLocations = [...municipalities, ...(await listMeetingPoints(municipalities))];
    const katakanaNames = japaneseLocations.flatMap(({ searchNames }) =>
      searchNames.map(name => toKatakana(name)),
    );
    const names = [...japaneseLocations, ...listWorldTowns()]
      .flatMap(({ nameEn, nameJa, areaEn, areaJa, searchNames }) => [
        nameEn,
        nameJa,
        areaEn,
        areaJa,
        ...searchNames,
      ])
      .concat(katakanaNames)
      .filter(Boolean);

    expect(names).toEqual(expect.arrayContaining(['Scunthorpe', '福井市', 'ふくいし', 'フクイシ']));
    expect([...new Set(names)].filter(findObjectionableWord)).toEqual([]);
  });

  it.each([
    'Matsushita, Yamashita, Kinoshita, Takeshita, Shitara, Yoshitaka',
    'Fukui, Fukuda, Fukuyama, Fukada, Fuka, Aso, Osaka-fu',
    'Dick Hancock, Dickson, Hitchcock, Cockburn, Van Dyke, Cummings, Hooker, Cassidy',
    'Analise, Titus, Sexton, Ngọc Bích, Fu Wei, Pornchai',
  ])('the names %s', text => {
    expect(findObjectionableWord(text)).toBeUndefined();
  });

  it.each([
    'A new cockpit, a spoke nipple, Assos bibs, an Ass Saver and pedal assist',
    'Cassette, butted tubes, titanium, Shimano, Rapha, chamois cream, bottom bracket',
    'Climb 455 m to the pass at 717 m, then cross the A55 for an FKT',
    'Along the dyke to the canal, past the rape blossoms, rapeseed and grapes',
    "Riders of any age or sex who're keen: let's hit the hills and push it (um, gently)",
    'パチンコ屋の角を曲がって、イオンシネマの前に集合',
    'ぱちんこ店の先から、がちんこ勝負。ガチンコです',
    'ユニセックスのジャージ、チンチン電車、ファックス、グレイプ味',
    'この激坂は死ねる。天気もいいしね。いきちがいでした',
    'いちまんこの石段と、はちまんこうえん',
  ])('the cycling talk "%s"', text => {
    expect(findObjectionableWord(text)).toBeUndefined();
  });
});
