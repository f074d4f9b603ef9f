export const ROUTE_TAGS = ['climb', 'coast', 'lake', 'river', 'island'];

/** The illustrations in the app: a general one for each tag, and one for each catalogue route. */
export const ROUTE_COVERS = [
  ...ROUTE_TAGS,
  'arakawa',
  'awaichi',
  'biwaichi',
  'fuji-subaru-line',
  'fujiichi',
  'hamaichi',
  'ishigaki-west-loop',
  'lake-yamanaka',
  'miura-peninsula',
  'norikura-echo-line',
  'ring-ring-road',
  'sakurajima-loop',
  'shimanami-kaido',
  'tamagawa',
  'tokapuchi-400',
  'tottori-uminami-road',
  'toyama-bay',
  'yabitsu-pass',
];

const DEFAULT_COVER = 'river';

/** The curator's `cover`, or else that of the catalogue's `slug`, or else that of the first tag. */
export function selectCover({ cover, slug, tags = [] }) {
  return [cover, slug, ...tags].find(name => ROUTE_COVERS.includes(name)) ?? DEFAULT_COVER;
}
