import FitParser from 'fit-file-parser';
import { ActivityFileError } from './ActivityFileError.js';
import { createCheckpoint } from './createCheckpoint.js';
import { splitFitChain, splitFitFile } from './fitSlices.js';
import { classifySport } from './sports.js';

// Every other sport of the FIT profile is not a ride.
const POSSIBLE_RIDE_SPORTS = [
  'cycling',
  'e_biking',
  'fitness_equipment',
  'generic',
  'multisport',
  'all',
];
const PLANNED_FILE_TYPES = ['course', 'segment'];
const TRACK_FILE_TYPES = ['activity', ...PLANNED_FILE_TYPES];

/** Gives one segment for each session, which separates a triathlon's ride from its other sports. */
export async function decodeFit(bytes, options) {
  const passCheckpoint = createCheckpoint(options);
  const files = [];
  for (const { fileBytes, fileOffset } of splitFitChain(bytes)) {
    const onSlice = offset => passCheckpoint((fileOffset + offset) / bytes.length);
    files.push(mergeSlices(await parseSlices(fileBytes, onSlice)));
  }
  if (files.every(file => !file.fileId && file.points.length === 0)) {
    throw new ActivityFileError('MALFORMED_FILE');
  }
  const trackFiles = files.filter(file => isTrackFile(file.fileId));
  if (trackFiles.length === 0) {
    throw new ActivityFileError('NOT_AN_ACTIVITY');
  }
  const { fileId } = trackFiles[0];
  return {
    segments: trackFiles.flatMap(splitIntoSessions),
    creatorName: [fileId?.manufacturer, fileId?.product_name].join(' '),
  };
}

function isTrackFile(fileId) {
  return TRACK_FILE_TYPES.includes(fileId?.type ?? 'activity');
}

/** Stops at a corrupt slice, or at one whose file type has no track. */
async function parseSlices(fileBytes, onSlice) {
  const parser = new FitParser();
  const slices = [];
  for (const { sliceBytes, offset } of splitFitFile(fileBytes)) {
    await onSlice(offset);
    const messages = await parser.parseAsync(sliceBytes).catch(() => null);
    if (!messages) {
      break;
    }
    const { file_ids: fileIds, records, sessions, sports } = messages;
    slices.push({ fileId: fileIds[0], points: records.map(readPoint), sessions, sports });
    if (!isTrackFile(slices[0].fileId)) {
      break;
    }
  }
  return slices;
}

function mergeSlices(slices) {
  return {
    fileId: slices[0]?.fileId,
    points: slices.flatMap(slice => slice.points),
    sessions: slices.flatMap(slice => slice.sessions),
    sports: slices.flatMap(slice => slice.sports),
  };
}

function splitIntoSessions({ fileId, points, sessions, sports }) {
  const declarations = sessions.length > 0 ? sessions : [sports[0] ?? {}];
  const segments = declarations.map(declaration => ({
    sport: readSport(declaration),
    isPlanned: PLANNED_FILE_TYPES.includes(fileId?.type),
    points: [],
  }));

  let sessionIndex = 0;
  for (const point of points) {
    while (point.timeMs >= sessions[sessionIndex + 1]?.start_time) {
      sessionIndex += 1;
    }
    segments[sessionIndex].points.push(point);
  }
  return segments;
}

function readSport({ sport, sub_sport: subSport }) {
  // The parser returns the numeric value of an enum that its profile lacks.
  if (typeof sport !== 'string') {
    return 'unknown';
  }
  return POSSIBLE_RIDE_SPORTS.includes(sport)
    ? classifySport([sport, subSport].join(' '))
    : 'unsupported';
}

function readPoint(record) {
  return {
    lat: readNumber(record.position_lat),
    lon: readNumber(record.position_long),
    elevationM: readNumber(record.enhanced_altitude ?? record.altitude),
    timeMs: readNumber(record.timestamp?.valueOf()),
    odometerM: readNumber(record.distance) ?? undefined,
  };
}

function readNumber(value) {
  return Number.isFinite(value) ? value : null;
}
