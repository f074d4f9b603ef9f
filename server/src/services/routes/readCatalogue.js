import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { round, sortBy } from 'es-toolkit';
import { computeLineLengthM } from '../../domain/geometry.js';
import { buildOverviewLine } from '../../domain/routeLine.js';

const CATALOGUE_DIRECTORY = new URL('../../../data/curatedRoutes/', import.meta.url);

/** Resolves to `[{content, line}]`, in the order in which riders see the routes. */
export async function readCatalogue() {
  const fileNames = (await readdir(CATALOGUE_DIRECTORY)).filter(name => name.endsWith('.json'));
  const files = await Promise.all(
    fileNames.map(async fileName => ({
      slug: basename(fileName, '.json'),
      ...JSON.parse(await readFile(new URL(fileName, CATALOGUE_DIRECTORY), 'utf8')),
    })),
  );
  return sortBy(files, ['sortIndex']).map(buildEntry);
}

function buildEntry(file) {
  const waypoints = file.waypoints.map(([lat, lon, elevationM, en, ja]) => ({
    lat,
    lon,
    elevationM,
    names: { en, ja },
  }));
  const highlights = file.highlights.map(highlight =>
    buildHighlight(highlight, { ...file, waypoints }),
  );
  return {
    content: { ...file, highlights, isPublished: true, isEdited: false },
    line: buildOverviewLine(waypoints),
  };
}

function buildHighlight(highlight, { slug, distanceKm, waypoints }) {
  const index = waypoints.findIndex(({ names }) => names.en === highlight.waypoint);
  if (index === -1) {
    throw new Error(`${slug}.json has a highlight at the unknown waypoint "${highlight.waypoint}"`);
  }
  const { lat, lon, names } = waypoints[index];
  const ratio = computeLineLengthM(waypoints.slice(0, index + 1)) / computeLineLengthM(waypoints);
  return {
    distanceKm: round(ratio * distanceKm, 1),
    position: { lat, lon },
    en: { name: names.en, description: highlight.en },
    ja: { name: names.ja, description: highlight.ja },
  };
}
