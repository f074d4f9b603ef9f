import { strFromU8 } from 'fflate';
import FitParser from 'fit-file-parser';
import { runDecoder } from './ActivityFileError.js';
import { createCheckpoint } from './createCheckpoint.js';
import { splitFitFile } from './fitSlices.js';

export function isFit(bytes) {
  return strFromU8(bytes.subarray(8, 12), true) === '.FIT';
}

/** Gives one segment for each session, so that the ride of a triathlon stands apart. */
export async function decodeFit(bytes, options) {
  const { points, sessions, sports } = await parseFitSlices(bytes, options);
  const declarations = sessions.length > 0 ? sessions : [sports[0] ?? {}];
  const segments = declarations.map(declaration => ({
    sportName: [declaration.sport, declaration.sub_sport].join(' '),
    points: [],
  }));

  let sessionIndex = 0;
  for (const point of points) {
    while (point.timeMs >= sessions[sessionIndex + 1]?.start_time) {
      sessionIndex += 1;
    }
    segments[sessionIndex].points.push(point);
  }
  return { segments };
}

async function parseFitSlices(bytes, options) {
  const passCheckpoint = createCheckpoint(options);
  const parser = new FitParser();
  const slices = [];
  for (const { sliceBytes, offset } of splitFitFile(bytes)) {
    await passCheckpoint(offset / bytes.length);
    const { records, sessions, sports } = await runDecoder(() => parser.parseAsync(sliceBytes));
    slices.push({ points: records.map(readPoint), sessions, sports });
  }
  return {
    points: slices.flatMap(slice => slice.points),
    sessions: slices.flatMap(slice => slice.sessions),
    sports: slices.flatMap(slice => slice.sports),
  };
}

function readPoint(record) {
  return {
    lat: readNumber(record.position_lat),
    lon: readNumber(record.position_long),
    elevationM: readNumber(record.enhanced_altitude ?? record.altitude),
    timeMs: readNumber(record.timestamp?.valueOf()),
  };
}

function readNumber(value) {
  return Number.isFinite(value) ? value : null;
}
