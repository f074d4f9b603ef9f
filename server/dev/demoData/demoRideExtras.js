function defineStop(kind, name, distanceKm, durationMinutes) {
  return { kind, name, distanceKm, durationMinutes };
}

const MIURA_EXTRAS = {
  tags: ['no_drop'],
  bring: ['helmet', 'lights', 'spare_tube', 'cash'],
  stops: [
    defineStop('regroup', 'Regroup at Kannonzaki', 18.1, 10),
    defineStop('food', 'Tuna bowls at Misaki Port', 42.4, 45),
  ],
};

/** The `stops`, `tags`, `bring` and `isWeekly` of the rides in demoRides.csv that have any. */
export const EXTRAS_BY_RIDE_TITLE = {
  'Miura coast loop': { ...MIURA_EXTRAS, isWeekly: true },
  'Okutama early start': { isWeekly: true },
  '荒川 朝のテンポ走': { isWeekly: true },
  'Miura tuna run': MIURA_EXTRAS,
  "Friends' Miura lunch ride": MIURA_EXTRAS,
  'Yamanote at dawn': { bring: ['lights'] },
  'Yamanote night lights': { tags: ['no_drop'], bring: ['lights'] },
  'Yabitsu Pass and Miyagase': {
    bring: ['snacks', 'warm_layer'],
    stops: [defineStop('regroup', 'Regroup at Yabitsu Pass', 10.9, 15)],
  },
  'Tama River to Hamura': {
    tags: ['no_drop'],
    bring: ['spare_tube', 'cash'],
    stops: [
      defineStop('sight', 'Hamura Weir', 37, 10),
      defineStop('food', 'Bakery in Fussa', 42, 25),
    ],
  },
  'Arakawa coffee ride': {
    tags: ['no_drop', 'beginners'],
    bring: ['helmet', 'cash'],
    stops: [
      defineStop('sight', 'Iwabuchi Sluice Gate', 8.2, 10),
      defineStop('food', 'Coffee at Akigase Park', 24, 30),
    ],
  },
  'Kamakura and Enoshima': {
    tags: ['no_drop'],
    stops: [
      defineStop('sight', 'Fuji from Inamuragasaki', 12.4, 15),
      defineStop('sight', 'Enoshima', 16.4, 20),
    ],
  },
  'Kazahari Pass day out': {
    bring: ['lights', 'snacks', 'warm_layer', 'train_bag'],
    stops: [
      defineStop('regroup', 'Regroup at Kazahari Pass', 27.1, 20),
      defineStop('food', 'Soba by Lake Okutama', 40.4, 50),
    ],
  },
  'Back in the saddle': {
    tags: ['no_drop'],
    stops: [defineStop('food', 'Break at Akigase Park', 24, 40)],
  },
  '湘南 海沿いカフェライド': {
    tags: ['no_drop', 'beginners'],
    bring: ['helmet', 'cash', 'lock'],
    stops: [defineStop('food', '七里ヶ浜のカフェ', 13.5, 45)],
  },
  'First time up Yabitsu': {
    tags: ['no_drop', 'beginners'],
    bring: ['helmet', 'snacks', 'warm_layer'],
    stops: [
      defineStop('regroup', 'Rest at Minoge', 6.1, 10),
      defineStop('sight', 'Nanohanadai lookout', 8.3, 15),
      defineStop('regroup', 'Regroup at Yabitsu Pass', 10.9, 15),
    ],
  },
  'Midweek Tama River spin': { tags: ['no_drop', 'women'] },
  'South Biwa easy loop': { tags: ['beginners'] },
  'Paradise Loop with coffee': {
    tags: ['no_drop'],
    stops: [defineStop('food', 'Coffee in Tiburon', 21.1, 30)],
  },
};
