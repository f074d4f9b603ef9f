// The entry point of a child process that runs one task and exits.
import { once } from 'node:events';
import { buildRouteFromActivity } from '../domain/trackRoute.js';
import { HttpError } from '../HttpError.js';
import { readUploadFromStdin } from './readUploadFromStdin.js';

const TASKS = { buildRouteFromActivity, readUploadFromStdin };

const [{ taskName, input }] = await once(process, 'message');
try {
  process.send({ result: await TASKS[taskName](input) });
} catch (error) {
  if (!(error instanceof HttpError)) {
    throw error;
  }
  process.send({ refusal: { ...error } });
}
