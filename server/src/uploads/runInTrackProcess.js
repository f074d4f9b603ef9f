import { fork } from 'node:child_process';
import { once } from 'node:events';
import { finished } from 'node:stream';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { HttpError } from '../HttpError.js';

const ENTRY_POINT_URL = new URL('trackProcess.js', import.meta.url);
// SIGTERM then ends a stalled upload, for which the other tasks would wait.
const TIMEOUT_MS = 30_000;

const processMutex = new Mutex();

// `pipeline` would destroy the request, and with it the response, when the child refuses it early.
function forwardBody(request, stdin) {
  request.pipe(stdin);
  finished(request, () => stdin.end());
  finished(stdin, () => request.resume());
}

async function runProcess(task, input, request) {
  const child = fork(ENTRY_POINT_URL, {
    execArgv: [],
    serialization: 'advanced',
    stdio: [request ? 'pipe' : 'ignore', 'inherit', 'inherit', 'ipc'],
    timeout: TIMEOUT_MS,
  });
  await once(child, 'spawn');
  const replies = [];
  child.on('message', reply => replies.push(reply));
  // Sending fails only when the child has ended, which is reported below.
  child.send({ taskName: task.name, input }, noop);
  if (request) {
    forwardBody(request, child.stdin);
  }
  const [exitCode, signal] = await once(child, 'close');
  if (replies.length > 0) {
    return replies[0];
  }
  if (signal === 'SIGTERM' && request?.complete === false) {
    throw new HttpError(408, 'UPLOAD_TOO_SLOW');
  }
  throw new Error(`The track process ended with ${signal ?? exitCode} during ${task.name}`);
}

/**
 * Resolves to `task(input)`, where `task` is one of the TASKS of trackProcess.js. A long track takes
 * seconds and over 100 MB, so it gets a process of its own, which returns that memory on exit.
 * Tasks run one at a time. The body of `request` becomes the standard input, and stays unread
 * while the task is queued.
 */
export async function runInTrackProcess(task, input, request) {
  const { result, refusal } = await processMutex.runExclusive(() =>
    runProcess(task, input, request),
  );
  if (refusal) {
    throw new HttpError(refusal.status, refusal.code, refusal);
  }
  return result;
}
