import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import document from '../../server/openapi.json';
import { completeValue } from './completeValue';

const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));

function describeOperation(path, method, { operationId, responses }) {
  const [status, { content }] = Object.entries(responses).find(([code]) => code.startsWith('2'));
  const schema = content?.['application/json'].schema;
  return {
    operationId,
    method: method.toUpperCase(),
    pathPattern: new RegExp(`^${path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
    pathParameterCount: path.split('{').length - 1,
    successStatus: Number(status),
    responseSchema: schema && { ...schema, components: document.components },
    createEmptyBody: () => schema && completeValue(schema),
  };
}

// Sorted so that /rides/mine matches before /rides/{id}.
const operations = Object.entries(document.paths)
  .flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(entry => describeOperation(path, ...entry)),
  )
  .sort((first, second) => first.pathParameterCount - second.pathParameterCount);

export function getOperation(operationId) {
  const operation = operations.find(candidate => candidate.operationId === operationId);
  if (!operation) {
    throw new Error(`openapi.json has no operationId "${operationId}".`);
  }
  return operation;
}

export function matchOperation(method, pathname) {
  return operations.find(
    operation => operation.method === method && operation.pathPattern.test(pathname),
  );
}

/** Completes `partialBody`, and throws unless the result satisfies the operation's schema. */
export function buildResponseBody(operationId, partialBody) {
  const { responseSchema } = getOperation(operationId);
  if (!responseSchema) {
    return undefined;
  }
  const body = completeValue(responseSchema, partialBody);
  if (!ajv.validate(responseSchema, body)) {
    const [{ instancePath, message, params }] = ajv.errors;
    throw new Error(
      `The ${operationId} response breaks openapi.json: body${instancePath} ${message} ${JSON.stringify(params)}`,
    );
  }
  return body;
}
