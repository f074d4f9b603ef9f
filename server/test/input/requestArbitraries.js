import fc from 'fast-check';
import { encodeUploadedSegment } from '../../dev/encodeUploadedSegment.js';
import { encodeCursor } from '../../src/domain/page.js';
import { getCollectionPath } from '../support/documentedOperations.js';
import {
  BOUNDARY_INSTANTS,
  BOUNDARY_NUMBERS,
  EXTREME_LINES,
  INVALID_TEXTS,
  ODD_TEXTS,
} from './extremeValues.js';
import { createMutationArbitrary, createValidArbitrary } from './schemaArbitraries.js';

const id = fc.uuid();
const text = fc.constantFrom(...ODD_TEXTS, ...INVALID_TEXTS);
const instant = fc.constantFrom(...BOUNDARY_INSTANTS);
const number = fc.constantFrom(...BOUNDARY_NUMBERS);
const month = fc.constantFrom('2027-01', '2027-02', '2026-12', '2000-01', '2099-12');

export const extremeLine = fc
  .tuple(fc.constantFrom(...EXTREME_LINES), fc.constantFrom(null, 0, 1e-200, 9000, 100_000))
  .map(([positions, elevationM]) =>
    positions.map(([lat, lon], index) => ({
      lat,
      lon,
      elevationM: elevationM && elevationM * (-1) ** index,
    })),
  );

const segment = fc
  .tuple(
    extremeLine,
    fc.constantFrom('1990-01-01T00:00:00Z', '2027-01-13T00:00:00Z', '2027-01-14T03:00:00Z'),
    fc.constantFrom(600_000, 3_600_000, 1, 0, -600_000),
  )
  .map(([points, startedAt, intervalMs]) =>
    encodeUploadedSegment(
      points.map((point, index) => ({
        ...point,
        timeMs: Date.parse(startedAt) + index * intervalMs,
      })),
    ),
  );

// A list ignores the fields of other lists' sort keys, so a few shapes serve all of them.
const sortKey = fc.oneof(
  instant,
  fc.record({
    id,
    createdAt: instant,
    sortAt: instant,
    startedAt: instant,
    timestamp: instant,
    sequenceNumber: number,
  }),
  fc.record({
    id,
    at: instant,
    startAt: instant,
    sectionIndex: number,
    sequenceNumber: number,
    sortValue: number,
  }),
  fc.record({ id, userId: id, points: number, month, sortIndex: number, sortName: text }),
);

export const forgedCursor = sortKey.map(encodeCursor);

/** The fields whose valid values do not follow from their JSON Schema. */
const FIELD_ARBITRARIES = {
  coordinates: extremeLine,
  waypoints: extremeLine,
  segments: fc.array(segment, { minLength: 1, maxLength: 2 }),
  cursor: forgedCursor,
  countryCode: fc.constantFrom('JP', 'US', 'AQ', 'KI', 'VA'),
  timeZone: fc.constantFrom('Pacific/Kiritimati', 'Etc/GMT+12', 'Australia/Lord_Howe'),
  month,
};

/** Generates `{params, query, body}` with extreme values and the ids of `createFuzzFixture`. */
export function createValidRequestArbitrary(operation, { idsByCollection, idsByField }) {
  const { path, paramsSchema, querySchema, bodySchema } = operation;
  const collectionIds = idsByCollection[getCollectionPath(path)];
  const fieldArbitraries = { ...FIELD_ARBITRARIES };
  for (const [name, ids] of Object.entries({ ...idsByField, id: collectionIds })) {
    fieldArbitraries[name] = ids && fc.constantFrom(...ids);
  }
  return fc.record({
    params: createValidArbitrary(paramsSchema, fieldArbitraries),
    query: createValidArbitrary(querySchema, fieldArbitraries),
    ...(bodySchema && { body: createValidArbitrary(bodySchema, fieldArbitraries) }),
  });
}

/** Generates valid requests in which one value is replaced by an arbitrary one. */
export function createMutatedRequestArbitrary(operation, fixture) {
  return createValidRequestArbitrary(operation, fixture).chain(request => {
    const partNames = Object.keys(request).filter(name => Object.keys(request[name]).length > 0);
    if (partNames.length === 0) {
      return fc.constant(request);
    }
    return fc
      .constantFrom(...partNames)
      .chain(name =>
        createMutationArbitrary(request[name]).map(part => ({ ...request, [name]: part })),
      );
  });
}
