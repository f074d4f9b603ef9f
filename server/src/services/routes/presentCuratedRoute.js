import { omit, pick, sortBy } from 'es-toolkit';
import { decodePolyline } from '../../domain/geometry.js';
import { locateAlongLine } from '../../domain/routeLine.js';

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

/** The fields that a curated route shares with every other route, in one language. */
export function presentRouteDetail(route, language) {
  const { name, safetyNotes } = route.texts[language];
  return { ...omit(route, CURATED_FIELDS), name, notes: safetyNotes };
}

/** In riding order. A highlight beyond the end, as after a shorter line is uploaded, is at the end. */
export function presentHighlights(route, language) {
  const points = decodePolyline(route.polyline);
  return sortBy(route.highlights, ['distanceKm']).map(highlight => {
    const distanceKm = Math.min(highlight.distanceKm, route.distanceKm);
    const position = locateAlongLine(points, distanceKm / route.distanceKm);
    return { ...highlight[language], ...position, distanceKm };
  });
}

export function presentCuratedRoute(route, language) {
  return {
    ...presentRouteDetail(route, language),
    ...pick(route.texts[language], ['regionLabel', 'tagline', 'description', 'trainAccess']),
    ...pick(route, ['start', 'tags', 'bestMonths']),
    highlights: presentHighlights(route, language),
  };
}
