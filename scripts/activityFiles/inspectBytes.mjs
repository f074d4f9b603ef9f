import { computeActivityTotals } from '../../server/src/domain/trackTotals.js';
import { decodeUploadedSegment } from '../../server/src/domain/trackUpload.js';
import { ActivityFileError } from '../../src/activityFiles/ActivityFileError.js';
import { decodeActivityFile } from '../../src/activityFiles/decodeActivityFile.js';

/** Runs a file's bytes through the app's decoder, the upload format and the server's totals. */
export async function inspectBytes(bytes, options) {
  try {
    const { rideType, segments } = await decodeActivityFile(bytes, options);
    const { errorCode, startedAt, distanceKm, movingTimeS, elevationGainM } = computeActivityTotals(
      segments.map(decodeUploadedSegment),
    );
    return errorCode
      ? { error: errorCode }
      : {
          startedAt: formatWholeSeconds(startedAt),
          distanceKm,
          movingTimeS,
          elevationGainM,
          rideType,
        };
  } catch (error) {
    if (error instanceof ActivityFileError) {
      return { error: error.code };
    }
    throw error;
  }
}

function formatWholeSeconds(date) {
  return date.toISOString().replace(/\.\d+Z$/, 'Z');
}
