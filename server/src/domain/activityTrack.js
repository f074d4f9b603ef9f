import {
  createThumbnailPolyline,
  encodePolyline,
  limitPointCount,
  simplifyLine,
} from './geometry.js';
import { listCellIds } from './lineCells.js';
import { computeActivityTotals } from './trackTotals.js';
import { decodeUploadedSegment } from './trackUpload.js';

const TRACK_TOLERANCE_M = 3;
const MAX_DISPLAYED_POINT_COUNT = 1500;

/**
 * The totals, `startPoint` and stored lines of uploaded `segments`, or `{errorCode}`. For
 * activityOverlap.js, `boundaryTimesMs` holds the start and end before and after cleaning.
 */
export function buildActivityTrack(segments) {
  const { errorCode, lines, recordedSpan, ...totals } = computeActivityTotals(
    segments.map(decodeUploadedSegment),
  );
  if (errorCode) {
    return { errorCode };
  }
  const simplifiedLines = lines.map(points => simplifyLine(points, TRACK_TOLERANCE_M));
  const displayedPoints = limitPointCount(simplifiedLines.flat(), MAX_DISPLAYED_POINT_COUNT);
  const riddenPolylines = simplifiedLines.map(encodePolyline);
  return {
    ...totals,
    // Some apps write 0 for every elevation that they lack.
    elevationProfile: totals.elevationProfile?.some(Boolean) ? totals.elevationProfile : null,
    boundaryTimesMs: [
      recordedSpan.startMs,
      recordedSpan.endMs,
      totals.startedAt.getTime(),
      totals.endedAt.getTime(),
    ],
    riddenSpans: lines.map(points => ({ startMs: points[0].timeMs, endMs: points.at(-1).timeMs })),
    startPoint: displayedPoints[0],
    trackPolyline: encodePolyline(displayedPoints),
    riddenPolylines,
    cellIds: listCellIds(riddenPolylines),
    thumbnailPolyline: createThumbnailPolyline(displayedPoints),
  };
}
