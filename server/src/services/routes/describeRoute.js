import { pick } from 'es-toolkit';
import { classifyShape } from '../../domain/routeShape.js';
import { findCuratedTexts } from '../../repositories/curatedRouteRepository.js';

/** Adds to a RouteDetail its `shape`, and the current `advice` of the curated route that it follows. */
export async function describeRoute(database, route, language) {
  const texts = await findCuratedTexts(database, route.sourceRouteId ?? route.id);
  return {
    ...route,
    shape: classifyShape(route),
    advice: texts ? pick(texts[language], ['safetyNotes', 'trainAccess']) : null,
  };
}
