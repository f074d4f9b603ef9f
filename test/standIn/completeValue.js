import document from '../../server/openapi.json';

const DEFAULT_STRINGS_BY_FORMAT = {
  'date-time': '2027-01-01T00:00:00.000Z',
  date: '2027-01-01',
  email: 'rider@example.com',
};

function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

function isNullable(schema) {
  return [schema.type].flat().includes('null');
}

function matchesConstants({ properties = {} }, value) {
  return Object.entries(properties).every(
    ([name, { const: constant }]) =>
      constant === undefined || (value?.[name] ?? constant) === constant,
  );
}

function selectVariant(variants, value) {
  const nullVariant = value === undefined ? variants.find(isNullable) : undefined;
  return nullVariant ?? variants.find(variant => matchesConstants(variant, value)) ?? variants[0];
}

function createDefaultValue(schema) {
  if (isNullable(schema)) {
    return null;
  }
  if (schema.format === 'uuid') {
    return crypto.randomUUID();
  }
  const number = Math.max(schema.minimum ?? 0, 0);
  const string = DEFAULT_STRINGS_BY_FORMAT[schema.format] ?? 'X'.repeat(schema.minLength ?? 0);
  const valuesByType = { array: [], boolean: false, integer: number, number, object: {}, string };
  return schema.const ?? schema.enum?.[0] ?? valuesByType[schema.type] ?? null;
}

/** Gives every required field that `partialValue` omits, at any depth, an empty value of its type. */
export function completeValue(schemaOrReference, partialValue) {
  const schema = resolveSchema(schemaOrReference);
  const variants = (schema.anyOf ?? schema.oneOf)?.map(resolveSchema);
  if (variants) {
    return completeValue(selectVariant(variants, partialValue), partialValue);
  }

  const value = partialValue === undefined ? createDefaultValue(schema) : partialValue;
  if (Array.isArray(value) && schema.items) {
    return value.map(item => completeValue(schema.items, item));
  }
  if (value === null || !schema.properties) {
    return value;
  }
  const completedFields = Object.entries(schema.properties)
    .filter(([name]) => value[name] !== undefined || schema.required?.includes(name))
    .map(([name, fieldSchema]) => [name, completeValue(fieldSchema, value[name])]);
  return { ...value, ...Object.fromEntries(completedFields) };
}
