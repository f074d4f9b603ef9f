import { mapColors } from '../../theme/mapColors';
import { MAX_ZOOM } from './mapCamera';
import { convertToPosition } from './mapGeometry';

export const POINTS_SOURCE_ID = 'points';
const CLUSTER_OPTIONS = { cluster: true, clusterRadius: 44, clusterMaxZoom: MAX_ZOOM };
const IS_CLUSTER = ['has', 'point_count'];
const HAS_LABEL = ['!=', ['get', 'label'], ''];
const IS_DASHED = ['==', ['get', 'isDashed'], true];

function createFeatureCollection(features) {
  return { type: 'FeatureCollection', features };
}

function createLineFeature({ coordinates, color, isDashed = false }, colors) {
  return {
    type: 'Feature',
    properties: { color: color ?? colors.line, isDashed },
    geometry: { type: 'LineString', coordinates: coordinates.map(convertToPosition) },
  };
}

function createPointFeature({ id, coordinate, label }) {
  return {
    type: 'Feature',
    properties: { pointId: id, label: String(label ?? '') },
    geometry: { type: 'Point', coordinates: convertToPosition(coordinate) },
  };
}

function createLineLayers(colors) {
  const layer = { type: 'line', layout: { 'line-cap': 'round', 'line-join': 'round' } };
  const paint = { 'line-color': ['get', 'color'], 'line-width': 3.5 };
  return [
    {
      ...layer,
      id: 'line-casing',
      filter: ['!', IS_DASHED],
      paint: { 'line-color': colors.lineCasing, 'line-width': 6.5, 'line-opacity': 0.5 },
    },
    { ...layer, id: 'solid-line', filter: ['!', IS_DASHED], paint },
    {
      ...layer,
      id: 'dashed-line',
      filter: IS_DASHED,
      paint: { ...paint, 'line-dasharray': [1.2, 1.8] },
    },
  ];
}

function createDiscLayers({ id, filter, text, radius, fillColor, textColor, stroke, fontStack }) {
  return [
    {
      id: `${id}-disc`,
      type: 'circle',
      filter,
      paint: {
        'circle-radius': radius,
        'circle-color': fillColor,
        'circle-stroke-color': stroke.color,
        'circle-stroke-width': stroke.width,
        'circle-stroke-opacity': stroke.opacity ?? 1,
      },
    },
    {
      id: `${id}-label`,
      type: 'symbol',
      filter,
      layout: {
        'text-field': text,
        'text-font': fontStack,
        'text-size': 13,
        'text-allow-overlap': true,
        'text-padding': 10,
      },
      paint: { 'text-color': textColor },
    },
  ];
}

/**
 * Describes MapView's lines and points as GeoJSON sources with style-specification layers, which
 * Mapbox and MapLibre both draw. Sources and layers are in drawing order.
 *
 * @param {string[]} options.fontStack Fonts that the base map's style provides.
 */
export function createMapSources({ lines, points, selectedPointId, colorScheme, fontStack }) {
  const colors = mapColors[colorScheme];
  const pointDisc = {
    id: 'point',
    filter: ['!', IS_CLUSTER],
    text: ['get', 'label'],
    radius: ['case', HAS_LABEL, 14, 8],
    fillColor: ['case', HAS_LABEL, colors.onMarker, colors.marker],
    textColor: colors.markerContrast,
    stroke: { color: ['case', HAS_LABEL, colors.marker, colors.onMarker], width: 3 },
    fontStack,
  };
  // A labelled point resembles a score ring, so a cluster is a solid disc with a translucent stroke.
  const clusterDisc = {
    id: 'cluster',
    filter: IS_CLUSTER,
    text: ['to-string', ['get', 'point_count']],
    radius: 15,
    fillColor: colors.marker,
    textColor: colors.onMarker,
    stroke: { color: colors.clusterStroke, width: 6, opacity: 0.4 },
    fontStack,
  };
  const selectedDisc = {
    ...pointDisc,
    id: 'selected',
    radius: ['case', HAS_LABEL, 20, 12],
    fillColor: colors.markerContrast,
    textColor: colors.onMarker,
    stroke: { color: colors.onMarker, width: 3 },
  };
  const drawableLines = lines.filter(line => line.coordinates.length >= 2);
  const selectedPoints = points.filter(point => point.id === selectedPointId);

  return [
    {
      id: 'lines',
      data: createFeatureCollection(drawableLines.map(line => createLineFeature(line, colors))),
      layers: createLineLayers(colors),
    },
    {
      id: POINTS_SOURCE_ID,
      data: createFeatureCollection(points.map(createPointFeature)),
      layers: [...createDiscLayers(pointDisc), ...createDiscLayers(clusterDisc)],
      ...CLUSTER_OPTIONS,
    },
    {
      id: 'selected-point',
      data: createFeatureCollection(selectedPoints.map(createPointFeature)),
      layers: createDiscLayers(selectedDisc),
    },
  ];
}
