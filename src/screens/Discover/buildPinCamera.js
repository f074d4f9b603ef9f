import { computeBounds } from '../../components/map/mapGeometry';

const REGIONAL_ZOOM = 9;
const VERTICAL_PADDING = 40;

/** Frames the first that exists of: the selected ride, the searched area, all pins, the home area. */
export function buildPinCamera({
  points,
  selectedPoint,
  selectedLines,
  searchBounds,
  homeCentre,
  coveredHeight,
}) {
  const padding = { top: VERTICAL_PADDING, bottom: coveredHeight + VERTICAL_PADDING };

  if (selectedPoint && selectedLines) {
    const coordinates = selectedLines.flatMap(line => line.coordinates);
    return { bounds: computeBounds([selectedPoint.coordinate, ...coordinates]), padding };
  }
  if (selectedPoint) {
    return { center: selectedPoint.coordinate, zoom: REGIONAL_ZOOM, padding };
  }
  if (searchBounds) {
    return { bounds: searchBounds, padding: 0 };
  }
  if (points.length > 0) {
    return { bounds: computeBounds(points.map(point => point.coordinate)), padding };
  }
  return { center: homeCentre, zoom: REGIONAL_ZOOM };
}
