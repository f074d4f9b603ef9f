import { readCatalogue } from '../../src/services/routes/readCatalogue.js';

const catalogue = await readCatalogue();

/** The waypoints of a catalogue route from `firstName` to `lastName`, inclusive. */
function sliceWaypoints(slug, firstName, lastName) {
  const { waypoints } = catalogue.find(entry => entry.content.slug === slug).line;
  const names = waypoints.map(waypoint => waypoint.names.en);
  return waypoints.slice(names.indexOf(firstName), names.lastIndexOf(lastName) + 1);
}

/** Parses whitespace-separated `lat,lon,elevationM` triples. */
function parseWaypoints(text) {
  return text.match(/\S+/g).map(triple => {
    const [lat, lon, elevationM] = triple.split(',').map(Number);
    return { lat, lon, elevationM };
  });
}

/**
 * `terrain` selects how much the generated road winds and rolls between the waypoints.
 * A route is a loop back to its first waypoint, unless it is `isOutAndBack`.
 */
export const DEMO_ROUTE_OUTLINES = [
  {
    key: 'miura',
    name: 'Miura coast loop',
    region: 'tokyo',
    startLabel: 'Zushi Station',
    terrain: 'rolling',
    waypoints: parseWaypoints(`
      35.2975,139.5795,5 35.297,139.603,25 35.299,139.622,45 35.283,139.638,25 35.279,139.662,5
      35.274,139.677,3 35.263,139.686,3 35.26,139.708,3 35.261,139.729,15 35.254,139.74,15
      35.25,139.73,25 35.251,139.714,5 35.227,139.708,3 35.213,139.698,8 35.21,139.676,12
      35.197,139.663,5 35.182,139.65,4 35.161,139.657,5 35.148,139.672,45 35.147,139.652,12
      35.144,139.636,35 35.145,139.618,3 35.16,139.627,40 35.169,139.64,75 35.178,139.633,32
      35.195,139.62,20 35.207,139.631,5 35.225,139.629,5 35.232,139.607,20 35.245,139.599,10
      35.258,139.584,20 35.275,139.576,4
    `),
  },
  {
    key: 'yamanote',
    name: 'Yamanote loop',
    region: 'tokyo',
    startLabel: 'Tokyo Station',
    terrain: 'urban',
    waypoints: parseWaypoints(`
      35.681,139.765,4 35.698,139.772,5 35.713,139.774,8 35.728,139.769,15 35.738,139.759,18
      35.734,139.739,26 35.732,139.728,20 35.734,139.715,31 35.721,139.707,30 35.713,139.704,14
      35.69,139.701,39 35.67,139.703,33 35.658,139.702,16 35.647,139.71,15 35.634,139.716,29
      35.62,139.728,5 35.621,139.738,12 35.645,139.745,5 35.655,139.756,3 35.667,139.758,4
    `),
  },
  {
    key: 'tamagawa',
    name: 'Tama River to Hamura',
    region: 'tokyo',
    startLabel: 'Futako Bridge',
    terrain: 'flat',
    isOutAndBack: true,
    waypoints: sliceWaypoints('tamagawa', 'Hamura Weir', 'Futako Bridge').toReversed(),
  },
  {
    key: 'arakawa',
    name: 'Arakawa to Akigase',
    region: 'tokyo',
    startLabel: 'Senju-shinbashi Bridge',
    terrain: 'flat',
    isOutAndBack: true,
    waypoints: sliceWaypoints('arakawa', 'Senju-shinbashi Bridge', 'Akigase Park'),
  },
  {
    key: 'yabitsu',
    name: 'Yabitsu Pass and Miyagase',
    region: 'tokyo',
    startLabel: 'Hadano Station',
    terrain: 'mountain',
    waypoints: [
      ...parseWaypoints('35.370,139.226,95'),
      ...sliceWaypoints('yabitsu-pass', 'Naganuki junction', 'Yabitsu Pass'),
      ...parseWaypoints(`
        35.44,139.207,670 35.463,139.212,490 35.488,139.218,380 35.52,139.226,300
        35.512,139.252,310 35.482,139.277,140 35.452,139.298,85 35.42,139.29,80 35.393,139.283,40
        35.382,139.255,150 35.371,139.243,85
      `),
    ],
  },
  {
    key: 'onekan',
    name: 'Tama Hills loop',
    region: 'tokyo',
    startLabel: 'Yanokuchi Station',
    terrain: 'rolling',
    waypoints: [
      ...parseWaypoints(`
        35.6415,139.52,32 35.636,139.495,60 35.624,139.47,125 35.613,139.447,110
        35.608,139.425,150 35.611,139.405,125 35.602,139.38,160 35.603,139.358,140
        35.625,139.35,165 35.648,139.358,105 35.657,139.39,82 35.665,139.415,68
      `),
      ...sliceWaypoints('tamagawa', 'Fuchu-Yotsuya Bridge', 'Koremasa Bridge'),
    ],
  },
  {
    key: 'okutama',
    name: 'Okutama and Kazahari Pass',
    region: 'tokyo',
    startLabel: 'Musashi-Itsukaichi Station',
    terrain: 'mountain',
    waypoints: parseWaypoints(`
      35.732,139.228,185 35.728,139.19,220 35.727,139.149,265 35.699,139.135,360
      35.703,139.1,470 35.716,139.06,660 35.738,139.033,1000 35.75,139.043,1146
      35.765,139.04,900 35.757,139.012,700 35.773,139.0,535 35.789,139.048,530
      35.809,139.095,340 35.816,139.15,290 35.801,139.185,240 35.8,139.22,215
      35.78,139.235,210 35.762,139.232,320 35.745,139.24,200
    `),
  },
  {
    key: 'kasumigaura',
    name: 'Around Kasumigaura',
    region: 'tokyo',
    startLabel: 'Tsuchiura Station',
    terrain: 'flat',
    waypoints: sliceWaypoints('ring-ring-road', 'Tsuchiura Station', 'Okijuku'),
  },
  {
    key: 'shonan',
    name: 'Kamakura and Enoshima',
    region: 'tokyo',
    startLabel: 'Fujisawa Station',
    terrain: 'urban',
    waypoints: parseWaypoints(`
      35.339,139.487,12 35.343,139.51,10 35.35,139.532,12 35.336,139.547,30 35.329,139.555,55
      35.314,139.547,5 35.312,139.534,6 35.306,139.524,12 35.309,139.503,8 35.31,139.484,4
      35.32,139.462,5 35.323,139.44,6 35.32,139.405,5 35.345,139.402,7 35.365,139.43,35
      35.358,139.465,15
    `),
  },
  {
    key: 'yodogawa',
    name: 'Yodo River to Yawata',
    region: 'osaka',
    startLabel: 'Kema Lock',
    terrain: 'flat',
    isOutAndBack: true,
    waypoints: parseWaypoints(`
      34.722,135.517,4 34.734,135.54,5 34.742,135.56,5 34.759,135.573,6 34.767,135.596,6
      34.79,135.612,7 34.812,135.632,8 34.83,135.655,9 34.858,135.667,10 34.88,135.68,12
      34.891,135.7,14
    `),
  },
  {
    key: 'minoh',
    name: 'Minoh and Katsuoji',
    region: 'osaka',
    startLabel: 'Minoh Station',
    terrain: 'mountain',
    waypoints: parseWaypoints(`
      34.834,135.468,95 34.838,135.479,150 34.855,135.475,330 34.865,135.491,400
      34.88,135.497,480 34.9,135.49,500 34.918,135.497,440 34.91,135.525,350
      34.895,135.54,300 34.868,135.542,160 34.845,135.535,60 34.835,135.51,75
      34.829,135.485,85
    `),
  },
  {
    key: 'biwako',
    name: 'South Lake Biwa loop',
    region: 'osaka',
    startLabel: 'Seta no Karahashi Bridge',
    terrain: 'flat',
    waypoints: [
      ...sliceWaypoints('biwaichi', 'Seta no Karahashi Bridge', 'Biwako Bridge, east end'),
      ...sliceWaypoints('biwaichi', 'Katata', 'Zeze Castle Park'),
    ],
  },
  {
    key: 'awaji',
    name: 'North Awaji loop',
    region: 'osaka',
    startLabel: 'Iwaya Port',
    terrain: 'urban',
    waypoints: parseWaypoints(`
      34.589,135.017,3 34.574,135.017,10 34.558,134.999,8 34.537,134.986,4 34.512,134.981,6
      34.49,134.955,5 34.458,134.926,4 34.436,134.896,3 34.39,134.885,5 34.345,134.888,3
      34.335,134.85,25 34.36,134.835,110 34.385,134.8,45 34.413,134.785,4 34.447,134.803,30
      34.467,134.843,4 34.518,134.882,4 34.53,134.91,20 34.547,134.937,4 34.599,134.991,6
      34.6,135.005,5
    `),
  },
  {
    key: 'paradise',
    name: 'Paradise Loop',
    region: 'california',
    startLabel: 'Sausalito Ferry Terminal',
    terrain: 'rolling',
    waypoints: parseWaypoints(`
      37.856,-122.48,4 37.868,-122.502,4 37.881,-122.523,3 37.9,-122.528,8 37.915,-122.526,100
      37.926,-122.52,8 37.92,-122.497,10 37.908,-122.478,35 37.893,-122.461,45 37.881,-122.446,35
      37.875,-122.456,4 37.888,-122.473,10 37.899,-122.495,10 37.902,-122.516,8
      37.883,-122.526,3 37.866,-122.502,10
    `),
  },
  {
    key: 'woodside',
    name: 'Portola Valley and Cañada Road',
    region: 'california',
    startLabel: 'Woodside Town Hall',
    terrain: 'rolling',
    waypoints: parseWaypoints(`
      37.429,-122.253,115 37.412,-122.236,90 37.423,-122.195,45 37.402,-122.193,80
      37.372,-122.208,165 37.383,-122.233,135 37.402,-122.255,115 37.429,-122.256,115
      37.453,-122.28,165 37.483,-122.314,95 37.51,-122.34,110 37.487,-122.305,150
      37.456,-122.274,165
    `),
  },
  {
    key: 'naganuki',
    name: 'Naganuki to the pass and back',
    region: 'tokyo',
    startLabel: 'Naganuki junction',
    terrain: 'mountain',
    isOutAndBack: true,
    waypoints: sliceWaypoints('yabitsu-pass', 'Naganuki junction', 'Yabitsu Pass'),
  },
];
