import { strFromU8 } from 'fflate';
import FitParser from 'fit-file-parser';
import { runDecoder } from './ActivityFileError.js';

export function isFit(bytes) {
  return strFromU8(bytes.subarray(8, 12), true) === '.FIT';
}

/** Gives one segment for each session, so that the ride of a triathlon stands apart. */
export async function decodeFit(bytes) {
  const fitFile = await runDecoder(() => new FitParser().parseAsync(bytes));
  const { records = [], sessions = [], sports = [] } = fitFile;
  const declarations = sessions.length > 0 ? sessions : [sports[0] ?? {}];
  const segments = declarations.map(declaration => ({
    sportName: [declaration.sport, declaration.sub_sport].join(' '),
    points: [],
  }));

  let sessionIndex = 0;
  for (const record of records) {
    while (record.timestamp >= sessions[sessionIndex + 1]?.start_time) {
      sessionIndex += 1;
    }
    segments[sessionIndex].points.push(readPoint(record));
  }
  return { segments };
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
