import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const LISTENING_PATTERN = /^API listening on (\S+)/;

function waitForUrl(serverProcess) {
  return new Promise((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', line => {
      const [, url] = LISTENING_PATTERN.exec(line) ?? [];
      if (url) {
        resolve(url);
      } else if (line.startsWith('{')) {
        // A log record: the development server logs only warnings and errors.
        console.error(line);
      }
    });
    serverProcess.on('exit', code => reject(new Error(`The API server exited with code ${code}.`)));
  });
}

/** Starts the development server on a free port. It creates and seeds a missing database. */
export async function startApiProcess(databaseUrl, environment) {
  const serverProcess = spawn(process.execPath, ['dev/main.js'], {
    cwd: 'server',
    env: {
      ...process.env,
      ...environment,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(serverProcess, 'exit');

  return {
    url: await waitForUrl(serverProcess),
    async stop() {
      serverProcess.kill();
      await exit;
    },
  };
}
