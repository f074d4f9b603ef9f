import { sizes } from '../../theme/dimensions';

const NUMBER_SPACING = 27;
const DOT_SPACING = 19;
/** The kinds that are drawn only where no other marker is within this distance. */
const OPTIONAL_KIND_SPACINGS = { distance: 25, arrow: 19 };

/**
 * Keeps markers from overlapping. A numbered one with no room for its number becomes a dot, and one
 * with no room for a dot is left out; the first and the last have priority. Distances and arrows
 * then take the remaining room, in their order.
 *
 * @param {(first: object, second: object) => number} measureScreenDistance Takes two coordinates.
 */
export function declutterMarkers(markers, measureScreenDistance) {
  const isClearOf = (others, marker, spacing) =>
    others.every(other => measureScreenDistance(marker.coordinate, other.coordinate) >= spacing);

  return dropOptionalMarkers(reduceNumberedMarkers(markers, isClearOf), isClearOf);
}

function reduceNumberedMarkers(markers, isClearOf) {
  const candidates = markers.filter(marker => marker.kind === 'numbered');
  const byPriority = new Set([...candidates.slice(0, 1), ...candidates.slice(-1), ...candidates]);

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

function dropOptionalMarkers(markers, isClearOf) {
  const isOptional = marker => marker.kind in OPTIONAL_KIND_SPACINGS;
  // The cursor displaces nothing, or markers would flicker as it passes.
  const placedMarkers = markers.filter(marker => !isOptional(marker) && marker.kind !== 'cursor');
  for (const marker of markers.filter(isOptional)) {
    if (isClearOf(placedMarkers, marker, OPTIONAL_KIND_SPACINGS[marker.kind])) {
      placedMarkers.push(marker);
    }
  }
  return markers.filter(marker => !isOptional(marker) || placedMarkers.includes(marker));
}
