import { useMemo } from 'react';
import { computeDistanceM, computeSpanDeg, convertToPosition } from './mapGeometry';

export const MAX_ZOOM = 17;
export const CAMERA_ANIMATION_MS = 400;
const DEFAULT_PADDING = 32;
// About 500 m, so that the bounds of a single point show its neighbourhood.
const MIN_SPAN_DEG = 0.005;
// Mapbox and MapLibre draw the equator 512 points long at zoom 0.
const EQUATOR_M_PER_POINT = 40_075_017 / 512;

/** The distance between two coordinates at `zoom`, in points. */
export function computeScreenDistance(first, second, zoom) {
  const metersPerPoint = (EQUATOR_M_PER_POINT * Math.cos((first.lat * Math.PI) / 180)) / 2 ** zoom;
  return computeDistanceM(first, second) / metersPerPoint;
}

export function expandPadding(padding = DEFAULT_PADDING) {
  if (typeof padding === 'number') {
    return { top: padding, right: padding, bottom: padding, left: padding };
  }
  return { ...expandPadding(), ...padding };
}

/**
 * Converts MapView's `camera` prop to the terms of the map libraries.
 *
 * @returns {{padding: object, center?: number[], zoom?: number, bounds?: {sw: number[], ne: number[]}}}
 */
export function createCameraTarget({ bounds, center, zoom, padding }) {
  if (!bounds) {
    return { center: convertToPosition(center), zoom, padding: expandPadding(padding) };
  }
  const marginDeg = Math.max(0, MIN_SPAN_DEG - computeSpanDeg(bounds)) / 2;
  return {
    bounds: {
      sw: [bounds.west - marginDeg, bounds.south - marginDeg],
      ne: [bounds.east + marginDeg, bounds.north + marginDeg],
    },
    padding: expandPadding(padding),
  };
}

/** The target keeps its identity until a value in `camera` changes, so a render undoes no panning. */
export function useCameraTarget(camera) {
  const cameraJson = JSON.stringify(camera);
  return useMemo(() => createCameraTarget(JSON.parse(cameraJson)), [cameraJson]);
}
