import { HttpError } from '../HttpError.js';

export const MAX_DETAIL_COUNT = 20;

/** Returns `input` as `schema` parses it, or throws a 422 that lists the invalid fields. */
export function parseInput(schema, input) {
  return schema && unwrapResult(schema.safeParse(input));
}

/** As `parseInput`, for a schema that may have an asynchronous transform. */
export async function parseInputAsync(schema, input) {
  return unwrapResult(await schema.safeParseAsync(input));
}

function unwrapResult(result) {
  if (!result.success) {
    const details = result.error.issues
      .slice(0, MAX_DETAIL_COUNT)
      .map(issue => ({ path: issue.path.join('.'), message: issue.message }));
    throw new HttpError(422, 'VALIDATION_FAILED', { details });
  }
  return result.data;
}
