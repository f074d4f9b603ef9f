import { randomLcg, randomNormal } from 'd3-random';
import { clamp } from 'es-toolkit';

const HOMES = {
  tokyo: [
    { area: 'Tokyo', homeTown: { name: 'Setagaya', lat: 35.646, lon: 139.653 } },
    { area: 'Kanagawa', homeTown: { name: 'Yokohama', lat: 35.444, lon: 139.638 } },
    { area: 'Tokyo', homeTown: { name: 'Chofu', lat: 35.652, lon: 139.541 } },
    { area: 'Kanagawa', homeTown: { name: 'Kawasaki', lat: 35.531, lon: 139.703 } },
    { area: 'Tokyo', homeTown: { name: 'Koto', lat: 35.673, lon: 139.817 } },
    { area: 'Saitama', homeTown: { name: 'Saitama', lat: 35.862, lon: 139.646 } },
    { area: 'Kanagawa', homeTown: { name: 'Kamakura', lat: 35.319, lon: 139.547 } },
    { area: 'Chiba', homeTown: { name: 'Kashiwa', lat: 35.868, lon: 139.976 } },
  ],
  osaka: [
    { area: 'Osaka', homeTown: { name: 'Osaka', lat: 34.694, lon: 135.502 } },
    { area: 'Osaka', homeTown: { name: 'Takatsuki', lat: 34.846, lon: 135.617 } },
    { area: 'Kyoto', homeTown: { name: 'Kyoto', lat: 35.012, lon: 135.768 } },
    { area: 'Hyogo', homeTown: { name: 'Nishinomiya', lat: 34.738, lon: 135.342 } },
  ],
};

const NAMES = {
  tokyo: `Kenji Mori, Mika Sato, Ryo Ishida, Sora Kimura, Emma Clarke, 高橋 健太, Yuna Abe,
    Daichi Ono, 小林 さくら, Lucas Meyer, Hana Fujita, Takumi Endo, 渡辺 翔, Rina Okada,
    Noah Bennett, Kaito Hara, ヤマダ ユウキ, Mei Nakano, Sho Matsuda, Priya Nair, 中村 美咲,
    Itsuki Goto, Nanami Ota, Tom Walsh, Riku Hasegawa, いとう まい, Yuto Sakai, Chloé Martin,
    Akari Miura, 加藤 大輔, Hiro Aoki, Saki Kondo, Minjun Park, Koki Maeda, 吉田 彩, Ayumi Noda,
    Jun Takeda, Marco Rossi, Kana Shimizu, 佐々木 蓮`,
  osaka: `Naoki Ueda, 松本 陽子, Rei Nishimura, Kazuya Imai, Olivia Grant, 井上 拓也, Miho Kubo,
    Shin Morita, はやし あおい, Taiga Wada, Eri Sugiyama, 山口 誠, Ben Fischer, Tomomi Hirano,
    Yosuke Kitano`,
};

const TEST_LOGIN_RIDERS = [
  {
    key: 'regular',
    region: 'tokyo',
    flatSpeedKmh: 27,
    typicalDistanceKm: 65,
    settings: { displayName: 'Aki Tanaka', ...HOMES.tokyo[0] },
  },
  {
    key: 'returning',
    region: 'tokyo',
    flatSpeedKmh: 26,
    typicalDistanceKm: 50,
    settings: { displayName: 'Haruka Suzuki', ...HOMES.tokyo[1] },
  },
  {
    key: 'new',
    region: 'tokyo',
    flatSpeedKmh: null,
    typicalDistanceKm: null,
    settings: { displayName: 'Ren Yamamoto', area: 'Tokyo' },
  },
  {
    key: 'us',
    region: 'california',
    flatSpeedKmh: 28,
    typicalDistanceKm: 60,
    settings: {
      displayName: 'Jordan Miller',
      countryCode: 'US',
      area: 'California',
      homeTown: { name: 'San Francisco', lat: 37.775, lon: -122.419 },
      units: 'imperial',
      timeZone: 'America/Los_Angeles',
    },
  },
  {
    key: 'curator',
    region: 'tokyo',
    flatSpeedKmh: 25,
    typicalDistanceKm: 80,
    settings: { displayName: 'Yui Kobayashi', ...HOMES.tokyo[2] },
  },
];

const random = randomLcg(0.42);
const drawFlatSpeedKmh = randomNormal.source(random)(26.5, 3.2);
const drawTypicalDistanceKm = randomNormal.source(random)(62, 20);

function createRegionRiders(region) {
  return NAMES[region].split(/,\s+/).map((displayName, index) => ({
    key: `${region}-${index + 1}`,
    region,
    flatSpeedKmh: clamp(drawFlatSpeedKmh(), 18, 35),
    typicalDistanceKm: clamp(drawTypicalDistanceKm(), 25, 120),
    settings: { displayName, ...HOMES[region][index % HOMES[region].length] },
  }));
}

/** `flatSpeedKmh` and `typicalDistanceKm` shape a rider's demo history; null means no history. */
export const DEMO_RIDERS = [
  ...TEST_LOGIN_RIDERS,
  ...createRegionRiders('tokyo'),
  ...createRegionRiders('osaka'),
];
