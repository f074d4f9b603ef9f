import CheapRuler from 'cheap-ruler';
import { sizes } from '../../theme/dimensions';
import { convertToPosition } from './mapGeometry';

// Mapbox and MapLibre draw the equator 512 points long at zoom 0.
const EQUATOR_M_PER_POINT = 40_075_017 / 512;
const NUMBER_SPACING = 27;
const DOT_SPACING = 19;

function computeScreenDistance(first, second, zoom) {
  const { lat } = first.coordinate;
  const distanceM = new CheapRuler(lat, 'meters').distance(
    convertToPosition(first.coordinate),
    convertToPosition(second.coordinate),
  );
  return (distanceM * 2 ** zoom) / (EQUATOR_M_PER_POINT * Math.cos((lat * Math.PI) / 180));
}

/**
 * Keeps numbered markers from overlapping at `zoom`. One with no room for its number becomes a
 * dot, and one with no room for a dot is left out. The first and the last have priority.
 */
export function declutterMarkers(markers, zoom) {
  const candidates = markers.filter(marker => marker.kind === 'numbered');
  const byPriority = new Set([...candidates.slice(0, 1), ...candidates.slice(-1), ...candidates]);
  const isClearOf = (others, marker, spacing) =>
    others.every(other => computeScreenDistance(marker, other, zoom) >= spacing);

  const numberedMarkers = [];
  for (const marker of byPriority) {
    if (
      isClearOf(numberedMarkers, marker, marker.isDraggable ? sizes.touchTarget : NUMBER_SPACING)
    ) {
      numberedMarkers.push(marker);
    }
  }

  return markers.flatMap(marker => {
    if (marker.kind !== 'numbered' || numberedMarkers.includes(marker)) {
      return [marker];
    }
    return isClearOf(numberedMarkers, marker, DOT_SPACING) ? [{ ...marker, kind: 'dot' }] : [];
  });
}
