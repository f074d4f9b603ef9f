import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { startSmtpListener } from './startSmtpListener.js';

const MAIN_PATH = fileURLToPath(new URL('../src/main.js', import.meta.url));

async function readListeningPort(stdout) {
  for await (const line of createInterface({ input: stdout })) {
    const { msg, port } = JSON.parse(line);
    if (msg === 'Listening') {
      return port;
    }
  }
  throw new Error('The server process exited before it listened');
}

/**
 * Starts the production entry point on a free port, with an SMTP listener of its own.
 * Resolves to `{url, pid, smtpListener, stop}`; `stop(signal)` resolves to the exit code.
 */
export async function startServerProcess(databaseUrl) {
  const smtpListener = await startSmtpListener();
  const child = spawn(process.execPath, [MAIN_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      NODE_ENV: 'production',
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpListener.url,
      MAIL_FROM: 'hello@ashinami.example',
      PUBLIC_URL: 'https://ashinami.example',
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    },
  });
  const exit = once(child, 'exit').finally(smtpListener.stop);
  const port = await readListeningPort(child.stdout);
  // An unread pipe would fill with request logs and block the server.
  child.stdout.resume();

  async function stopProcess(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  return { url: `http://127.0.0.1:${port}`, pid: child.pid, smtpListener, stop: stopProcess };
}
