import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { documentedOperations, fillPath } from '../support/documentedOperations.js';
import {
  createMutatedRequestArbitrary,
  createValidRequestArbitrary,
} from './requestArbitraries.js';

export const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 6);

function countFields({ paramsSchema, querySchema, bodySchema = {} }) {
  const schemas = [paramsSchema, querySchema, ...(bodySchema.oneOf ?? [bodySchema])];
  return schemas.flatMap(({ properties = {} }) => Object.keys(properties)).length;
}

export const operationsWithInput = documentedOperations.filter(
  operation => countFields(operation) > 0,
);

function formatParameter(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

function buildUrl(path, { params, query }) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map(value => [name, formatParameter(value)]),
  );
  // An empty or dot segment would name another path.
  const encodeSegment = name =>
    encodeURIComponent(formatParameter(params[name])).replace(/^\.{0,2}$/, randomUUID());
  return `${fillPath(path, encodeSegment)}?${new URLSearchParams(pairs)}`;
}

/** Calls `checkRequest(sendRequest)` for valid and mutated requests. */
export async function checkGeneratedRequests({ operation, fixture }, checkRequest) {
  const requests = fc.oneof(
    { arbitrary: createValidRequestArbitrary(operation, fixture), weight: 2 },
    createMutatedRequestArbitrary(operation, fixture),
  );
  const property = fc.asyncProperty(requests, ({ body, ...parameters }) =>
    checkRequest(() =>
      fixture.client.sendRequest(operation.method, buildUrl(operation.path, parameters), { body }),
    ),
  );
  // Requests change the fixture, so shrinking would not reproduce a failure.
  await fc.assert(property, {
    seed: SEED,
    numRuns: RUNS_PER_FIELD * countFields(operation),
    endOnFailure: true,
    unbiased: true,
  });
}
