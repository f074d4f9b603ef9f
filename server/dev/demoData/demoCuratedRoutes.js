const SAFETY_NOTES = {
  en: 'This is a demo route: its line is generated, and does not follow real roads.',
  ja: 'デモ用のルートです。軌跡は自動生成で、実際の道路には沿っていません。',
};

/** Exact tracks that need no road data. Each `slug` is the key of the demo route that is its line. */
export const DEMO_CURATED_ROUTES = [
  {
    slug: 'onekan',
    isPublished: true,
    cover: 'river',
    difficulty: 2,
    areas: ['Tokyo'],
    tags: ['climb', 'river'],
    bestMonths: [3, 4, 5, 10, 11, 12],
    texts: {
      en: {
        name: 'Tama Hills Loop',
        regionLabel: 'Tokyo',
        tagline: 'Out along the ridge, home along the river.',
        description:
          'Short climbs come one after another along the ridge, and the river gives you a flat way back. It fits into a morning.',
        safetyNotes: SAFETY_NOTES.en,
        trainAccess: 'Start and finish at Yanokuchi on the JR Nambu Line.',
      },
      ja: {
        name: '多摩丘陵一周',
        regionLabel: '東京',
        tagline: '行きは尾根、帰りは川沿い。',
        description: '尾根沿いは短い上りの連続、帰りは平坦な川沿いです。午前中で走り切れます。',
        safetyNotes: SAFETY_NOTES.ja,
        trainAccess: 'JR南武線の矢野口駅が発着点です。',
      },
    },
    highlights: [
      {
        distanceKm: 11,
        en: { name: 'The ridge', description: 'The Tanzawa mountains come into view.' },
        ja: { name: '尾根の上', description: '丹沢の山並みが見えてきます。' },
      },
    ],
  },
  {
    slug: 'yabitsu',
    isPublished: true,
    isChecked: true,
    cover: 'climb',
    difficulty: 4,
    areas: ['Kanagawa'],
    tags: ['climb', 'lake'],
    bestMonths: [4, 5, 6, 9, 10, 11],
    texts: {
      en: {
        name: 'Tanzawa Loop',
        regionLabel: 'Kanagawa',
        tagline: 'Over Yabitsu, and down to Lake Miyagase.',
        description:
          'The pass comes first, while your legs are fresh. A long forest descent leads to the lake, and one short climb remains on the way home.',
        safetyNotes: SAFETY_NOTES.en,
        trainAccess: 'Start and finish at Hadano on the Odakyu Line.',
      },
      ja: {
        name: '丹沢周回',
        regionLabel: '神奈川',
        tagline: 'ヤビツ峠を越えて、宮ヶ瀬湖へ。',
        description:
          '脚が元気なうちに峠を越えます。森の中の長い下りで湖へ出れば、残る上りは帰り道の短いひとつだけです。',
        safetyNotes: SAFETY_NOTES.ja,
        trainAccess: '小田急線の秦野駅が発着点です。',
      },
    },
    highlights: [
      {
        distanceKm: 11,
        en: { name: 'The pass', description: 'The highest point of the day.' },
        ja: { name: '峠の頂上', description: 'この日の最高地点です。' },
      },
      {
        distanceKm: 24,
        en: { name: 'Lake Miyagase', description: 'Lunch by the water.' },
        ja: { name: '宮ヶ瀬湖', description: '湖畔でお昼にしましょう。' },
      },
    ],
  },
];
