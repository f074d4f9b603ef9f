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
    ja: { name: '箕面の峠道', regionLabel: '大阪', tagline: '街のすぐ上、森の中の上り。' },
  },
];
