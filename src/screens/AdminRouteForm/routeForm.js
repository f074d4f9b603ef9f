import { z } from 'zod';
import { createMeasurementSchema, createTextSchema } from '../../components/form/fieldSchemas';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';

export const LIMITS = FIELD_LIMITS.updateCuratedRoute;
export const TEXT_LANGUAGES = ['en', 'ja'];
export const PARAGRAPH_FIELD_NAMES = ['description', 'safetyNotes', 'trainAccess'];

export const TEXT_FIELD_NAMES = ['name', 'regionLabel', 'tagline', ...PARAGRAPH_FIELD_NAMES];
const HIGHLIGHT_FIELD_NAMES = ['name', 'description'];
// Two distances that are equal can differ by this much after rounding to 0.1 mi.
const ROUNDING_TOLERANCE_KM = 0.17;

function buildObject(keys, getValue) {
  return Object.fromEntries(keys.map(key => [key, getValue(key)]));
}

function buildEmptyTexts(fieldNames) {
  return buildObject(TEXT_LANGUAGES, () => buildObject(fieldNames, () => ''));
}

function removeLineBreaks(text) {
  return text.replace(/[\r\n]+/g, ' ');
}

/** Any field that wraps can receive a line break, which the API accepts only in a paragraph. */
function buildTextSchemas(path, fieldNames, paragraphFieldNames = []) {
  return buildObject(TEXT_LANGUAGES, language =>
    z.object(
      buildObject(fieldNames, name => {
        const schema = createTextSchema(LIMITS[`${path}.${language}.${name}`]);
        return paragraphFieldNames.includes(name) ? schema : z.preprocess(removeLineBreaks, schema);
      }),
    ),
  );
}

export const EMPTY_HIGHLIGHT = { distanceKm: '', ...buildEmptyTexts(HIGHLIGHT_FIELD_NAMES) };

/** An AdminRoute that has no id and no line yet. */
export const NEW_ROUTE = {
  isPublished: false,
  difficulty: 2,
  texts: buildEmptyTexts(TEXT_FIELD_NAMES),
  highlights: [],
  areas: [],
  tags: [],
  bestMonths: [],
  distanceKm: null,
  elevationGainM: null,
};

export function isClimbingMeasured({ isOverview, elevationProfile }) {
  return !isOverview && elevationProfile?.length > 0;
}

export function buildFormValues(route, { formatFieldText }) {
  const { isPublished, cover, difficulty, texts, areas, tags, bestMonths } = route;
  return {
    isPublished,
    isChecked: Boolean(route.checkedAt),
    cover,
    difficulty,
    texts,
    areas,
    tags,
    bestMonths,
    distanceKm: route.isOverview ? formatFieldText('distance', route.distanceKm) : '',
    elevationGainM: isClimbingMeasured(route)
      ? ''
      : formatFieldText('elevation', route.elevationGainM),
    highlights: route.highlights.map(highlight => ({
      ...highlight,
      distanceKm: formatFieldText('distance', highlight.distanceKm),
    })),
  };
}

/** The server measures a highlight with an unchanged distance again, so that one is not checked. */
function checkHighlightDistances({ distanceKm, highlights }, context, { route, line, message }) {
  const routeDistanceKm = (line.isOverview && distanceKm) || line.distanceKm;
  highlights.forEach((highlight, index) => {
    const isUnchanged = route.highlights.some(
      stored => Math.abs(stored.distanceKm - highlight.distanceKm) < ROUNDING_TOLERANCE_KM / 2,
    );
    if (!isUnchanged && highlight.distanceKm > routeDistanceKm + ROUNDING_TOLERANCE_KM) {
      context.addIssue({ code: 'custom', path: ['highlights', index, 'distanceKm'], message });
    }
  });
}

/** Its output is a request body. Fields that are chosen and not typed pass through unchecked. */
export function createFormSchema({ route, line, formatters, t }) {
  const createFieldSchema = (path, quantity, emptyValue) =>
    createMeasurementSchema({ ...LIMITS[path], quantity, formatters, emptyValue });

  const fieldsSchema = z.looseObject({
    texts: z.object(buildTextSchemas('texts', TEXT_FIELD_NAMES, PARAGRAPH_FIELD_NAMES)),
    distanceKm: createFieldSchema('distanceKm', 'distance', null).transform(km => km ?? undefined),
    elevationGainM: createFieldSchema('elevationGainM', 'elevation', null),
    highlights: z.array(
      z.object({
        distanceKm: createFieldSchema('highlights.distanceKm', 'distance'),
        ...buildTextSchemas('highlights', HIGHLIGHT_FIELD_NAMES),
      }),
    ),
  });
  return fieldsSchema.superRefine((values, context) =>
    checkHighlightDistances(values, context, { route, line, message: t('form.highlightPastEnd') }),
  );
}

export function findLanguageWithError({ texts, highlights = [] }, preferredLanguage) {
  return [preferredLanguage, ...TEXT_LANGUAGES].find(
    language => texts?.[language] || highlights.some(highlight => highlight?.[language]),
  );
}
