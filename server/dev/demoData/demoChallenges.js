import { SECONDS_PER_HOUR } from '../../src/domain/units.js';

/** [kind, metric, target, basePoints, difficulty, title, titleJa] */
const CHALLENGE_ROWS = [
  ['rally', 'distance', 200, 50, 1, 'The Monthly 200', '月間200'],
  ['rally', 'elevation', 3776, 40, 3, 'Climb Fuji', '富士山に登ろう'],
  ['rally', 'rides', 12, 30, 2, 'Keep rolling', 'コツコツ走ろう'],
  ['rally', 'time', 20 * SECONDS_PER_HOUR, 40, 2, 'Twenty hours', 'サドルの上で20時間'],
  ['rally', 'distance', 1000, 50, 5, 'Tokyo to Fukuoka', '東京から福岡まで'],
  ['sprint', 'distance', 20, 20, 1, 'First spin', '今月の走り初め'],
  ['sprint', 'distance', 100, 35, 2, 'Metric century', '100 kmの壁'],
  ['sprint', 'elevation', 1000, 30, 3, 'Mountain day', '峠の一日'],
  ['sprint', 'time', 3 * SECONDS_PER_HOUR, 45, 1, 'The long morning', '朝のロングライド'],
];

/** The sprints and rallies of every demo month, as bodies of the Admin API without `month`. */
export const MONTHLY_CHALLENGES = CHALLENGE_ROWS.map(
  ([kind, metric, target, basePoints, difficulty, title, titleJa]) => ({
    kind,
    metric,
    target,
    basePoints,
    difficulty,
    title,
    titleJa,
  }),
);

/** Exact curated routes in Osaka, where the regular test login's usual rides never go. */
export const CHALLENGE_ROUTES = [
  {
    slug: 'yodogawa',
    difficulty: 1,
    tags: ['river'],
    en: {
      name: 'Yodo River',
      regionLabel: 'Osaka',
      tagline: 'Flat all the way to Yawata and back.',
    },
    ja: { name: '淀川河川敷', regionLabel: '大阪', tagline: '八幡まで、ずっと平坦な往復コース。' },
  },
  {
    slug: 'minoh',
    difficulty: 4,
    tags: ['climb'],
    en: { name: 'Minoh Hills', regionLabel: 'Osaka', tagline: 'Forest climbs above the city.' },
    ja: { name: '箕面ヒルクライム', regionLabel: '大阪', tagline: '街のすぐ上、森の中の上り。' },
  },
];
