import { omit, pick, sortBy } from 'es-toolkit';
import { decodeRiddenLines, locateAlongLines } from '../../domain/routeLine.js';

const CURATED_FIELDS = [
  'isPublished',
  'texts',
  'start',
  'highlights',
  'areas',
  'tags',
  'bestMonths',
];

/** A row of `listCuratedRouteRows` in one language. */
export function presentListedRoute(row, language) {
  return {
    ...omit(row, ['isPublished', 'texts', 'sortValue']),
    ...pick(row.texts[language], ['name', 'regionLabel', 'tagline']),
  };
}

/** A row of `findCuratedRoute` in one language: a RouteDetail with its `guide`. */
export function presentCuratedRoute(route, language) {
  const { name, safetyNotes, ...guideTexts } = route.texts[language];
  const guide = {
    ...guideTexts,
    ...pick(route, ['tags', 'bestMonths']),
    highlights: presentHighlights(route, language),
  };
  return { ...omit(route, CURATED_FIELDS), name, notes: safetyNotes, guide };
}

/** In riding order. A highlight beyond the end, as after a shorter line is uploaded, is at the end. */
function presentHighlights(route, language) {
  const lines = decodeRiddenLines(route);
  return sortBy(route.highlights, ['distanceKm']).map(highlight => {
    const distanceKm = Math.min(highlight.distanceKm, route.distanceKm);
    const position = locateAlongLines(lines, distanceKm / route.distanceKm);
    return { ...highlight[language], ...position, distanceKm };
  });
}
