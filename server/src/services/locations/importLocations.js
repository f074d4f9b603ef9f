import { chunk } from 'es-toolkit';
import { listJapaneseMunicipalities } from '../../geodata/gazetteer/japaneseMunicipalities.js';
import { listMeetingPoints } from '../../geodata/gazetteer/meetingPoints.js';
import { listWorldTowns } from '../../geodata/gazetteer/worldTowns.js';
import {
  deleteGazetteerLocations,
  insertLocations,
  optimizeLocationIndexes,
} from '../../repositories/locationRepository.js';

const BATCH_SIZE = 5000;

/** Replaces the towns, municipalities and meeting points. Locations from extracts are kept. */
export async function importLocations(transaction) {
  const towns = listWorldTowns();
  const municipalities = await listJapaneseMunicipalities();
  const meetingPoints = await listMeetingPoints(municipalities);

  await deleteGazetteerLocations(transaction);
  for (const records of chunk([...towns, ...municipalities, ...meetingPoints], BATCH_SIZE)) {
    await insertLocations(transaction, { records });
  }
  await optimizeLocationIndexes(transaction);
  return {
    townCount: towns.length,
    municipalityCount: municipalities.length,
    meetingPointCount: meetingPoints.length,
  };
}
