import { convertToPosition } from '../../src/components/map/mapGeometry';
import { createMapSources } from '../../src/components/map/mapSources';
import { mapColors } from '../../src/theme/mapColors';
import { fonts } from '../../src/theme/typography';

const MAX_TILE_ZOOM = 7;
// Each zoom level admits towns a third of the size: 20,000 inhabitants at zoom 9.
const MIN_POPULATION = ['*', 20_000, ['^', 3, ['-', 9, ['max', ['zoom'], 5.5]]]];

// A name takes the first of these positions that is clear of lines and other names.
const LABEL_OFFSETS_EM = Object.entries({
  center: [0, 0],
  left: [2, 0],
  right: [-2, 0],
  bottom: [0, -2],
  top: [0, 2],
}).flat();
const MAX_OBSTACLES_PER_LINE = 150;

/** Invisible symbols along the lines, because town names avoid only other symbols. */
function createObstacleSource(lines) {
  const positions = lines.flatMap(({ coordinates }) => {
    const step = Math.ceil(coordinates.length / MAX_OBSTACLES_PER_LINE);
    return coordinates.filter((_coordinate, index) => index % step === 0).map(convertToPosition);
  });
  const layout = {
    'text-field': 'o',
    'text-font': [fonts.medium.fontFamily],
    'text-size': 1,
    'text-allow-overlap': true,
  };
  return {
    id: 'obstacles',
    data: { type: 'MultiPoint', coordinates: positions },
    layers: [{ id: 'obstacles', type: 'symbol', layout, paint: { 'text-opacity': 0 } }],
  };
}

function createBaseLayers({ colorScheme, lines }, languageCode) {
  const colors = mapColors[colorScheme];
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
      id: 'lakes',
      type: 'fill',
      source: 'base',
      'source-layer': 'lakes',
      paint: { 'fill-color': colors.water },
    },
    {
      id: 'towns',
      type: 'symbol',
      source: 'base',
      'source-layer': 'towns',
      filter: ['>=', ['get', 'population'], MIN_POPULATION],
      layout: {
        'text-field': ['get', `name_${languageCode}`],
        'text-font': [fonts.medium.fontFamily],
        'text-size': 11,
        'text-padding': 9,
        ...(lines.length > 0 && { 'text-variable-anchor-offset': LABEL_OFFSETS_EM }),
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint: { 'text-color': colors.label, 'text-opacity': 0.9 },
    },
  ];
}

/** Gives the whole MapLibre style: the offline base map, then MapView's lines and points. */
export function createMapStyle({ languageCode, ...content }) {
  const sources = [
    createObstacleSource(content.lines),
    ...createMapSources({ ...content, fontStack: [fonts.bold.fontFamily] }),
  ];
  const style = {
    version: 8,
    // A screenshot would catch the colours halfway between two schemes.
    transition: { duration: 0 },
    sources: {
      base: {
        type: 'vector',
        tiles: [`${window.location.origin}/tiles/{z}/{x}/{y}`],
        maxzoom: MAX_TILE_ZOOM,
      },
    },
    layers: createBaseLayers(content, languageCode),
  };

  for (const { id, layers, ...options } of sources) {
    style.sources[id] = { type: 'geojson', ...options };
    style.layers.push(...layers.map(layer => ({ ...layer, source: id })));
  }
  return style;
}
