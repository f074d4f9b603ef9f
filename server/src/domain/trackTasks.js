// The costly steps of an upload. This is also the entry point of the track worker, so arguments and
// results must survive structured cloning, and a refusal is an `errorCode` and not an exception.
import {
  createThumbnailPolyline,
  encodePolyline,
  limitPointCount,
  simplifyLine,
} from './geometry.js';
import { connectLines } from './routeGaps.js';
import { buildRouteLine } from './routeLine.js';
import { trimRecordingEnds } from './routeTrimming.js';
import { computeActivityTotals } from './trackTotals.js';
import { decodeUploadedSegment } from './trackUpload.js';

const TRACK_TOLERANCE_M = 3;
const MAX_DISPLAYED_POINT_COUNT = 1500;

/** A recording's totals, `startPoint` and stored lines, or `{errorCode}`. */
export function buildActivityTrack({ segments }) {
  const { errorCode, lines, ...totals } = computeActivityTotals(
    segments.map(decodeUploadedSegment),
  );
  if (errorCode) {
    return { errorCode };
  }
  const simplifiedLines = lines.map(points => simplifyLine(points, TRACK_TOLERANCE_M));
  const displayedPoints = limitPointCount(simplifiedLines.flat(), MAX_DISPLAYED_POINT_COUNT);
  return {
    ...totals,
    startPoint: displayedPoints[0],
    trackPolyline: encodePolyline(displayedPoints),
    riddenPolylines: simplifiedLines.map(encodePolyline),
    thumbnailPolyline: createThumbnailPolyline(displayedPoints),
  };
}

/** The stored form of a route along a track's continuous `lines`, or `{errorCode}`. */
export function buildRouteFromTrack({ lines, isTrimmed }) {
  const remainingLines = isTrimmed ? trimRecordingEnds(lines) : lines;
  if (remainingLines.length === 0) {
    return { errorCode: 'ROUTE_TOO_SHORT_TO_TRIM' };
  }
  return { ...buildRouteLine(connectLines(remainingLines)), isTrimmed };
}
