import { createMapSources } from '../../src/components/map/mapSources';
import { mapColors } from '../../src/theme/mapColors';
import { fonts } from '../../src/theme/typography';

const MAX_TILE_ZOOM = 7;
const MIN_POPULATION_BY_ZOOM = [
  'step',
  ['zoom'],
  1_000_000,
  5,
  300_000,
  7,
  80_000,
  8,
  30_000,
  9,
  0,
];

function createBaseLayers(colors, languageCode) {
  return [
    { id: 'water', type: 'background', paint: { 'background-color': colors.water } },
    {
      id: 'land',
      type: 'fill',
      source: 'base',
      'source-layer': 'land',
      paint: { 'fill-color': colors.land },
    },
    {
      id: 'towns',
      type: 'symbol',
      source: 'base',
      'source-layer': 'towns',
      filter: ['>=', ['get', 'population'], MIN_POPULATION_BY_ZOOM],
      layout: {
        'text-field': ['get', `name_${languageCode}`],
        'text-font': [fonts.medium.fontFamily],
        'text-size': 11,
        'text-padding': 22,
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint: { 'text-color': colors.label, 'text-opacity': 0.85 },
    },
  ];
}

/** Gives the whole MapLibre style: the offline base map, then MapView's lines and points. */
export function createMapStyle({ languageCode, ...content }) {
  const sources = createMapSources({ ...content, fontStack: [fonts.bold.fontFamily] });
  const style = {
    version: 8,
    sources: {
      base: {
        type: 'vector',
        tiles: [`${window.location.origin}/tiles/{z}/{x}/{y}`],
        maxzoom: MAX_TILE_ZOOM,
      },
    },
    layers: createBaseLayers(mapColors[content.colorScheme], languageCode),
  };

  for (const { id, layers, ...options } of sources) {
    style.sources[id] = { type: 'geojson', ...options };
    style.layers.push(...layers.map(layer => ({ ...layer, source: id })));
  }
  return style;
}
