import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';
import { memoize } from 'es-toolkit';
import { createOpenApiDocument } from '../../src/routes/createOpenApiDocument.js';
import { operations } from '../../src/routes/operations.js';

const document = createOpenApiDocument(operations);
const ajv = addFormats(new Ajv({ strict: false }));

const compileSchema = memoize(schema =>
  ajv.compile({ ...schema, components: document.components }),
);

function findOperation(method, path) {
  const [pathname] = path.split('?');
  const operation = operations.find(
    candidate =>
      candidate.method === method &&
      new RegExp(`^${candidate.path.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname),
  );
  return operation && document.paths[operation.path][method];
}

/** Throws unless the response is one that the OpenAPI document declares for the request. */
export function assertResponseMatchesContract({ method, path }, { status, body }) {
  const label = `${method.toUpperCase()} ${path} answered ${status}`;
  const responses = findOperation(method, path)?.responses;
  if (!responses && status === 404) {
    return;
  }
  const declaredResponse = status >= 400 ? responses?.default : responses?.[status];
  if (!declaredResponse) {
    throw new Error(`${label}, which the OpenAPI document does not declare`);
  }
  if (!declaredResponse.content) {
    return;
  }
  const validateBody = compileSchema(declaredResponse.content['application/json'].schema);
  if (!validateBody(body)) {
    throw new Error(`${label} with an undeclared body: ${JSON.stringify(validateBody.errors)}`);
  }
  if (status >= 400 && /^errors\.|\{\{/.test(body.message)) {
    throw new Error(`${label} with an untranslated message: ${body.message}`);
  }
}
