import { HttpError } from '../HttpError.js';

export const MAX_DETAIL_COUNT = 20;

/** Returns `input` as `schema` parses it, or throws a 422 that lists the invalid fields. */
export function parseInput(schema, input) {
  if (!schema) {
    return undefined;
  }
  const result = schema.safeParse(input);
  if (!result.success) {
    const details = result.error.issues
      .slice(0, MAX_DETAIL_COUNT)
      .map(issue => ({ path: issue.path.join('.'), message: issue.message }));
    throw new HttpError(422, 'VALIDATION_FAILED', { details });
  }
  return result.data;
}
