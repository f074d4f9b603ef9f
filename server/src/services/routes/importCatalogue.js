import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { round, sortBy } from 'es-toolkit';
import { computeLineLengthM } from '../../domain/geometry.js';
import { buildOverviewLine } from '../../domain/routeLine.js';
import { lockCatalogueEntry } from '../../repositories/curatedRouteRepository.js';
import { insertCuratedRoute, updateCuratedRoute } from './routeCuration.js';

const CATALOGUE_DIRECTORY = new URL('../../../data/curatedRoutes/', import.meta.url);

/**
 * Adds the starter catalogue's missing routes and refreshes those that no curator has edited or
 * deleted. Resolves to `{inserted, updated, skipped}`, the number of routes with each outcome.
 */
export async function importCatalogue(transaction, now) {
  const counts = { inserted: 0, updated: 0, skipped: 0 };
  for (const entry of await readCatalogue()) {
    counts[await importEntry(transaction, { ...entry, now })] += 1;
  }
  return counts;
}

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

async function importEntry(transaction, { content, line, now }) {
  const storedEntry = await lockCatalogueEntry(transaction, content.slug);
  if (!storedEntry) {
    await insertCuratedRoute(transaction, { content, line, now });
    return 'inserted';
  }
  if (storedEntry.isEdited) {
    return 'skipped';
  }
  await updateCuratedRoute(transaction, { content: { ...content, id: storedEntry.routeId }, line });
  return 'updated';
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
