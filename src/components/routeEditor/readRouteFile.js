import { ActivityFileError } from '../../activityFiles/ActivityFileError';
import { readFileBytes, unwrapSingleFile } from '../../activityFiles/archives/importableFiles';
import { decodeRouteFile } from '../../activityFiles/decodeRouteFile';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';

const LIMITS = FIELD_LIMITS.createRoute;
const EXTENSION_PATTERN = /\.(gpx|tcx|fit)(\.gz)?$/i;

function buildRouteName(fileName) {
  const name = fileName.replace(EXTENSION_PATTERN, '').replaceAll('_', ' ').trim() || fileName;
  return [...name].slice(0, LIMITS.name.maxLength).join('');
}

/** Resolves to the editor's source for a picked file. A recording starts with its ends trimmed. */
export async function readRouteFile(pickedFile, fileSystem) {
  const file = await unwrapSingleFile(pickedFile, { fileSystem });
  const bytes = await readFileBytes(file, { fileSystem });
  const { coordinates, isRecording } = await decodeRouteFile(bytes);
  if (coordinates.length > LIMITS.coordinates.maxItems) {
    throw new ActivityFileError('TOO_MANY_POINTS');
  }
  return { name: buildRouteName(file.name), coordinates, isRecording, trimEnds: isRecording };
}
