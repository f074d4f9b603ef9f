import { difference, mapValues, pick } from 'es-toolkit';
import fc from 'fast-check';
import {
  BOUNDARY_INSTANTS,
  BOUNDARY_NUMBERS,
  INVALID_INSTANTS,
  INVALID_TEXTS,
  ODD_TEXTS,
} from './extremeValues.js';

const MAX_EXTRA_ITEM_COUNT = 2;

const arbitraryJsonValue = fc.oneof(
  fc.constantFrom(...INVALID_TEXTS, ...INVALID_INSTANTS),
  fc.constantFrom(...ODD_TEXTS, 'NaN', 'Infinity', '1e999', '0x10'),
  fc.constantFrom(...BOUNDARY_NUMBERS),
  fc.constantFrom(null, true, [], [null], [[]], ['a', 'b'], {}, { length: 1e9 }, { toString: 1 }),
  fc.jsonValue({ maxDepth: 2 }),
);

function createNumberArbitrary({ type, minimum = -Infinity, maximum = Infinity }) {
  const isOfType = type === 'integer' ? Number.isSafeInteger : Number.isFinite;
  const candidates = [minimum, maximum, Math.round((minimum + maximum) / 2), ...BOUNDARY_NUMBERS];
  return fc.constantFrom(
    ...candidates.filter(value => isOfType(value) && value >= minimum && value <= maximum),
  );
}

function createStringArbitrary({ format, pattern, minLength = 0, maxLength = 100 }) {
  if (format) {
    return format === 'uuid' ? fc.uuid() : fc.constantFrom(...BOUNDARY_INSTANTS);
  }
  if (pattern) {
    return fc.stringMatching(new RegExp(pattern));
  }
  const resizeText = (text, length) => [...text.repeat(length)].slice(0, length).join('');
  return fc.constantFrom(...ODD_TEXTS).chain(text => {
    const ownLength = Math.min(Math.max([...text].length, minLength), maxLength);
    return fc.constantFrom(ownLength, minLength, maxLength).map(length => resizeText(text, length));
  });
}

/** Optional fields often exclude or require each other, so it favours one of them, or all. */
function createObjectArbitrary(arbitrariesByName, requiredNames) {
  const optionalNames = difference(Object.keys(arbitrariesByName), requiredNames);
  const singleNameCount = Math.min(1, optionalNames.length);
  return fc
    .oneof(
      fc.subarray(optionalNames, { minLength: singleNameCount, maxLength: singleNameCount }),
      fc.subarray(optionalNames),
      fc.constant(difference(optionalNames, ['cursor'])),
    )
    .chain(names =>
      fc.record(pick(arbitrariesByName, [...requiredNames, ...names]), { noNullPrototype: true }),
    );
}

/**
 * Generates extreme values that the JSON Schema `schema` accepts.
 * `fieldArbitraries` replaces the generator of a property, by the property's name.
 */
export function createValidArbitrary(schema, fieldArbitraries) {
  const createChild = childSchema => createValidArbitrary(childSchema, fieldArbitraries);
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return fc.oneof(...alternatives.map(createChild));
  }
  if (schema.enum || 'const' in schema) {
    return fc.constantFrom(...(schema.enum ?? [schema.const]));
  }
  const { properties, required = [], items, minItems = 0 } = schema;
  switch (schema.type) {
    case 'object':
      return createObjectArbitrary(
        mapValues(properties, (property, name) => fieldArbitraries[name] ?? createChild(property)),
        required,
      );
    case 'array':
      return fc.array(createChild(items), {
        minLength: minItems,
        maxLength: minItems + MAX_EXTRA_ITEM_COUNT,
      });
    case 'string':
      return createStringArbitrary(schema);
    case 'number':
    case 'integer':
      return createNumberArbitrary(schema);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      throw new Error(`No generator for the schema ${JSON.stringify(schema)}`);
  }
}

/** Generates copies of `value` in which one property or item, at any depth, is arbitrary. */
export function createMutationArbitrary(value) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0) {
    return arbitraryJsonValue;
  }
  return fc
    .constantFrom(...keys)
    .chain(key =>
      fc
        .oneof(arbitraryJsonValue, createMutationArbitrary(value[key]))
        .map(replacement => Object.assign(structuredClone(value), { [key]: replacement })),
    );
}
