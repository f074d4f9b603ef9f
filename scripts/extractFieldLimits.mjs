const LIMIT_KEYWORDS = [
  'minimum',
  'exclusiveMinimum',
  'maximum',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
  'enum',
];

/** Resolves references and flattens unions and intersections into a list of plain schemas. */
function listVariants(schema, document) {
  if (schema.$ref) {
    return listVariants(document.components.schemas[schema.$ref.split('/').at(-1)], document);
  }
  const members = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  return [schema, ...members.flatMap(member => listVariants(member, document))];
}

function createObjectUnlessEmpty(entries) {
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** An array also has the limits of its items. */
function extractLimits(schema, document) {
  const entries = [schema, schema.items ?? {}]
    .flatMap(part => listVariants(part, document))
    .flatMap(Object.entries);
  return createObjectUnlessEmpty(entries.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
}

/** Lists `[path, schema]` for the fields at every depth. An array's items add nothing to a path. */
function listFields(schema, document, pathPrefix = '') {
  return listVariants(schema, document).flatMap(({ items, properties = {} }) => [
    ...(items ? listFields(items, document, pathPrefix) : []),
    ...Object.entries(properties).flatMap(([name, fieldSchema]) => [
      [pathPrefix + name, fieldSchema],
      ...listFields(fieldSchema, document, `${pathPrefix}${name}.`),
    ]),
  ]);
}

/** The limits of an OpenAPI operation's body fields and parameters, by path; undefined if none. */
export function extractFieldLimits({ requestBody, parameters = [] }, document) {
  const fields = [
    ...listFields(requestBody?.content['application/json'].schema ?? {}, document),
    ...parameters.map(({ name, schema }) => [name, schema]),
  ];
  const entries = fields.map(([name, schema]) => [name, extractLimits(schema, document)]);
  return createObjectUnlessEmpty(entries.filter(([, limits]) => limits));
}
