import { createCameraTarget } from './mapCamera';
import { areSeparable, computeBounds, convertToCoordinate } from './mapGeometry';

/**
 * Selects a pressed point, or fits the camera to a pressed cluster. Rides often share a meeting
 * point, so each press on a cluster that zooming cannot separate selects its next point.
 *
 * @param {object} feature A GeoJSON feature of the points source.
 * @param {(cluster: object) => Promise<object[]>} options.getClusterLeaves
 */
export async function handleFeaturePress(
  feature,
  { selectedPointId, padding, getClusterLeaves, moveCamera, onPointPress },
) {
  if (!feature.properties.cluster) {
    onPointPress?.(feature.properties.pointId);
    return;
  }

  const leaves = await getClusterLeaves(feature);
  const coordinates = leaves.map(leaf => convertToCoordinate(leaf.geometry.coordinates));
  if (areSeparable(coordinates)) {
    moveCamera(createCameraTarget({ bounds: computeBounds(coordinates), padding }));
    return;
  }

  const pointIds = leaves.map(leaf => leaf.properties.pointId);
  onPointPress?.(pointIds[(pointIds.indexOf(selectedPointId) + 1) % pointIds.length]);
}
