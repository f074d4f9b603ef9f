import { WebSocket } from 'ws';
import { apiServer } from './apiServer';
import { createEchoSocketServer } from './standIn/createEchoSocketServer';

/** Give the signed-in profile this id, so that echoed messages are the rider's own. */
export const ECHO_SENDER_ID = '00000000-0000-4000-8000-00000000ec40';

/** The current test's echo socket server, on the same port as `apiServer`. */
export const socketServer = {};

// Node 20 has no WebSocket. As on the phone, a connection error is reported by the close event alone.
global.WebSocket = class extends WebSocket {
  constructor(url, protocols) {
    super(url, protocols);
    this.on('error', () => {});
  }
};

beforeEach(() => {
  const sender = { senderId: ECHO_SENDER_ID, senderName: 'Aiko Tanaka' };
  Object.assign(socketServer, createEchoSocketServer(apiServer.httpServer, sender));
});
afterEach(() => socketServer.stop());
