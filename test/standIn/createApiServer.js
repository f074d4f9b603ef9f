import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { buildResponseBody, getOperation, matchOperation } from './contract';

function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' });
  response.end(JSON.stringify(body));
}

async function parseRequest(incomingMessage) {
  const { pathname, searchParams } = new URL(incomingMessage.url, 'http://localhost');
  const { operationId, pathPattern } = matchOperation(incomingMessage.method, pathname);
  const isCompressed = incomingMessage.headers['content-encoding'] === 'gzip';
  const bodyText = await text(
    isCompressed ? incomingMessage.pipe(createGunzip()) : incomingMessage,
  );
  return {
    operationId,
    params: { ...pathPattern.exec(pathname).groups },
    query: Object.fromEntries(searchParams),
    headers: incomingMessage.headers,
    body: bodyText ? JSON.parse(bodyText) : undefined,
  };
}

function createSuccessHandler(operationId, bodyOrFunction) {
  const { successStatus } = getOperation(operationId);
  if (typeof bodyOrFunction === 'function') {
    return async (request, response) =>
      sendJson(
        response,
        successStatus,
        buildResponseBody(operationId, await bodyOrFunction(request)),
      );
  }
  const body = buildResponseBody(operationId, bodyOrFunction);
  return (_request, response) => sendJson(response, successStatus, body);
}

/**
 * An in-memory HTTP server for the calls in openapi.json. It holds no business rules: it returns
 * what a test seeded for the operation, or else an empty response of the right shape.
 */
export function createApiServer() {
  const handlers = new Map();
  const requests = [];
  const handlerErrors = [];
  let isReachable = true;

  async function handleRequest(incomingMessage, response) {
    if (!isReachable) {
      response.destroy();
      return;
    }
    const request = await parseRequest(incomingMessage);
    requests.push(request);
    const { operationId, successStatus, createEmptyBody } = getOperation(request.operationId);
    if (handlers.has(operationId)) {
      await handlers.get(operationId)(request, response);
    } else {
      sendJson(response, successStatus, createEmptyBody());
    }
  }

  const httpServer = createServer((incomingMessage, response) =>
    handleRequest(incomingMessage, response).catch(error => {
      if (!response.destroyed) {
        handlerErrors.push(error);
        sendJson(response, 500, { code: 'STAND_IN_FAILED', message: error.message });
      }
    }),
  );

  function setHandler(operationId, handler) {
    handlers.set(getOperation(operationId).operationId, handler);
  }

  return {
    httpServer,
    getUrl: () => `http://127.0.0.1:${httpServer.address().port}`,
    start: () => once(httpServer.listen(0, '127.0.0.1'), 'listening'),

    /** Forgets all seeds and requests, and rethrows the first error that a seeded function threw. */
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      handlers.clear();
      requests.length = 0;
      isReachable = true;
      const [firstError] = handlerErrors.splice(0);
      if (firstError) {
        throw firstError;
      }
    },

    /** @param {object | (request: {params, query, body, headers}) => object} bodyOrFunction */
    respond: (operationId, bodyOrFunction) =>
      setHandler(operationId, createSuccessHandler(operationId, bodyOrFunction)),

    /** Like `respond`, unless the test has already seeded the operation. */
    respondByDefault(operationId, bodyOrFunction) {
      if (!handlers.has(operationId)) {
        this.respond(operationId, bodyOrFunction);
      }
    },

    refuse: (operationId, { status = 409, code = 'REFUSED', ...fields }) =>
      setHandler(operationId, (_request, response) =>
        sendJson(response, status, { code, ...fields }),
      ),

    /** Leaves the operation's requests unanswered. */
    stall: operationId => setHandler(operationId, () => {}),

    /** Receives the operation's requests, and closes the connection without a response. */
    disconnect: operationId => setHandler(operationId, (_request, response) => response.destroy()),

    setHandler,

    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
    },

    listRequests: operationId => requests.filter(request => request.operationId === operationId),
  };
}
