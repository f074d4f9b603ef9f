import { omit, pick, sortBy } from 'es-toolkit';
import { locateHighlights } from '../../domain/routeHighlights.js';
import { classifyShape } from '../../domain/routeShape.js';

const CURATED_FIELDS = [
  'isPublished',
  'checkedAt',
  'lineHash',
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
    shape: classifyShape(row),
  };
}

/** A row of `findCuratedRoute` in one language: a RouteDetail with its `guide`. */
export function presentCuratedRoute(route, language) {
  const { name, safetyNotes, ...guideTexts } = route.texts[language];
  const guide = {
    ...guideTexts,
    ...pick(route, ['tags', 'bestMonths', 'checkedAt']),
    highlights: presentHighlights(route, language),
  };
  return { ...omit(route, CURATED_FIELDS), name, notes: safetyNotes, guide };
}

/** In riding order. */
function presentHighlights(route, language) {
  return locateHighlights(sortBy(route.highlights, ['distanceKm']), route).map(highlight => ({
    ...highlight[language],
    ...highlight.position,
    distanceKm: highlight.distanceKm,
  }));
}
