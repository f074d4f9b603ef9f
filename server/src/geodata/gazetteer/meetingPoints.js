import { readFile } from 'node:fs/promises';
import { csvParse } from 'd3-dsv';
import { kebabCase } from 'es-toolkit';
import { createLocationNames } from './locationRecord.js';

const MEETING_POINT_IMPORTANCE = 0.5;

/** Lists the well-known meeting points of meetingPoints.csv as location records. */
export async function listMeetingPoints(municipalities) {
  const townsByName = new Map(municipalities.map(town => [town.areaJa + town.nameJa, town]));
  const rows = csvParse(await readFile(new URL('meetingPoints.csv', import.meta.url), 'utf8'));

  return rows.map(({ kind, municipality, lat, lon, ...names }) => {
    const town = townsByName.get(municipality);
    return {
      id: `${kind}:${kebabCase(names.nameEn)}`,
      kind,
      ...createLocationNames(kind, names),
      townId: town.id,
      areaSearchNames: [...town.searchNames, ...town.areaSearchNames],
      countryCode: 'JP',
      lat: Number(lat),
      lon: Number(lon),
      importance: MEETING_POINT_IMPORTANCE,
    };
  });
}
