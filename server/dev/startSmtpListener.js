import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on loopback. While `isRefusing` is set, it refuses every message. */
export async function startSmtpListener() {
  const listener = { receivedMail: [], isRefusing: false };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom(_address, _session, callback) {
      callback(listener.isRefusing ? new Error('Try again later') : null);
    },
    async onData(stream, _session, callback) {
      listener.receivedMail.push(await simpleParser(stream));
      callback();
    },
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return Object.assign(listener, {
    url: `smtp://127.0.0.1:${socketServer.address().port}`,
    stop: () => new Promise(resolve => server.close(resolve)),
  });
}
