import { measureHighlights } from '../../domain/routeHighlights.js';
import { lockCatalogueEntry } from '../../repositories/curatedRouteRepository.js';
import { traceOverview } from '../routing/traceOverview.js';
import { readCatalogue } from './readCatalogue.js';
import { insertCuratedRoute, updateCuratedRoute } from './routeCuration.js';

/**
 * Adds the starter catalogue's missing routes and refreshes those that no curator has edited or
 * deleted. With a `roadRouter`, it traces each of them on the imported roads.
 * @returns For each route, its `content` and one of `isSkipped`, the traced `line`, and the
 *   `failure` that left it an overview.
 */
export async function importCatalogue(transaction, now, roadRouter) {
  const results = [];
  for (const entry of await readCatalogue()) {
    results.push(await importEntry({ transaction, roadRouter }, { ...entry, now }));
  }
  return results;
}

async function importEntry({ transaction, roadRouter }, { content, line, now }) {
  const storedEntry = await lockCatalogueEntry(transaction, content.slug);
  if (storedEntry?.isEdited) {
    return { content, isSkipped: true };
  }
  const trace =
    roadRouter && (await traceOverview(roadRouter, { ...content, waypoints: line.waypoints }));
  const route = {
    content: {
      ...content,
      id: storedEntry?.routeId,
      highlights: trace?.line
        ? measureHighlights(content.highlights, trace.line)
        : content.highlights,
    },
    line: trace?.line ?? line,
  };
  await (storedEntry
    ? updateCuratedRoute(transaction, route)
    : insertCuratedRoute(transaction, { ...route, now }));
  return { content, ...trace };
}
