import { z } from 'zod';
import {
  createMeasurementSchema,
  createNumberSchema,
  createTextSchema,
} from '../../components/form/fieldSchemas';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { i18n } from '../../i18n/i18n';

export const LIMITS = FIELD_LIMITS.createChallenge;

/** An AdminChallenge that has no id and no month yet. */
export const NEW_CHALLENGE = {
  title: '',
  kind: 'rally',
  metric: 'distance',
  target: null,
  routeId: null,
  basePoints: 50,
  difficulty: 1,
  repeatsMonthly: false,
};

/** Hours keep two decimals, which a quarter of an hour needs. */
function formatTargetText({ metric, target }, { convertToDisplay, formatFieldText }) {
  return metric === 'time'
    ? String(Number(convertToDisplay(metric, target).toFixed(2)))
    : formatFieldText(metric, target);
}

export function buildFormValues(challenge, formatters) {
  const { title, titleJa, kind, month, metric, routeId, basePoints, difficulty } = challenge;
  return {
    title,
    titleJa: titleJa ?? '',
    kind,
    month,
    metric,
    routeId,
    repeatsMonthly: challenge.repeatsMonthly,
    basePoints: String(basePoints),
    // A route challenge's target and difficulty come from its route, and no other kind inherits them.
    target: kind === 'route' ? '' : formatTargetText(challenge, formatters),
    difficulty: kind === 'route' ? NEW_CHALLENGE.difficulty : difficulty,
  };
}

function buildMetricSchemas(metric, formatters) {
  const targetSchema =
    metric === 'rides'
      ? createNumberSchema({ ...LIMITS.target, minimum: 1, isInteger: true })
      : createMeasurementSchema({ ...LIMITS.target, quantity: metric, formatters });
  return { metric: z.string(), target: targetSchema, difficulty: z.number() };
}

/** Its output is a request body. Which fields it holds depends on the form's current `values`. */
export function createFormSchema({ values, challenge, formatters }) {
  const baseSchema = z.object({
    title: createTextSchema(LIMITS.title),
    titleJa: createTextSchema(LIMITS.titleJa),
    repeatsMonthly: z.boolean(),
  });
  if (challenge.isFrozen) {
    return baseSchema;
  }
  return baseSchema.extend({
    kind: z.string(),
    month: z.string(),
    basePoints: createNumberSchema({ ...LIMITS.basePoints, isInteger: true }),
    ...(values.kind === 'route'
      ? { routeId: z.string(i18n.t('validation.choose')) }
      : buildMetricSchemas(values.metric, formatters)),
  });
}
