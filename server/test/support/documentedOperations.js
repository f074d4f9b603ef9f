import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

function inlineReferences(value) {
  const getTarget = reference => document.components.schemas[reference.split('/').at(-1)];
  return JSON.parse(
    JSON.stringify(value, (_key, node) => (node?.$ref ? getTarget(node.$ref) : node)),
  );
}

function buildParameterSchema(parameters, location) {
  const locatedParameters = parameters.filter(parameter => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(locatedParameters.map(({ name, schema }) => [name, schema])),
    required: locatedParameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

function readOperation(path, method, description) {
  const { operationId, parameters = [], requestBody } = inlineReferences(description);
  return {
    operationId,
    method,
    path,
    maxBodyBytes: description['x-max-body-bytes'],
    paramsSchema: buildParameterSchema(parameters, 'path'),
    querySchema: buildParameterSchema(parameters, 'query'),
    bodySchema: requestBody?.content['application/json'].schema,
  };
}

/** Every operation in openapi.json, with a JSON Schema for each part of its request. */
export const documentedOperations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, description]) => readOperation(path, method, description)),
);

/** Replaces each `{name}` in `path` with `getValue(name)`. */
export function fillPath(path, getValue) {
  return path.replace(/\{(\w+)\}/g, (_match, name) => getValue(name));
}

/** The part of `path` before its first parameter, such as /v1/rides. */
export function getCollectionPath(path) {
  return path.split('/{')[0];
}
