import { v4 as generateUuid } from 'uuid';
import { openReconnectingSocket } from '../openReconnectingSocket';

const PUSH_TOKEN_KEY = 'pushToken';

/**
 * @typedef {object} PushGateway
 * @property {() => Promise<string>} register Starts delivery to this device, and resolves to the
 *   token that belongs in the profile's `pushToken`.
 * @property {() => void} unregister
 * @property {(listener: (message: object) => void) => () => void} onMessage A message is
 *   `{type: 'notification', ...Notification}`, `{type: 'changed', subjectType, subjectId}`,
 *   `{type: 'connected'}` when delivery starts, or `{type: 'reconnected'}` after an interruption.
 *   Returns a function that removes the listener.
 */

/**
 * Delivers over a socket to our own server, so it reaches the app only while the app is running.
 * @returns {PushGateway}
 */
export function createSocketPushGateway({ apiUrl, storage, secureStorage }) {
  const listeners = new Set();
  let socket = null;
  let isRegistered = false;

  function emitMessage(message) {
    listeners.forEach(listener => listener(message));
  }

  async function loadPushToken() {
    const pushToken = (await storage.getItem(PUSH_TOKEN_KEY)) ?? generateUuid();
    await storage.setItem(PUSH_TOKEN_KEY, pushToken);
    return pushToken;
  }

  function openSocket(sessionToken, pushToken) {
    let isInterrupted = false;
    socket?.close();
    socket = openReconnectingSocket({
      url: `${apiUrl}/v1/push`,
      protocols: [`bearer.${sessionToken}`, `push.${pushToken}`],
      onOpen() {
        emitMessage({ type: isInterrupted ? 'reconnected' : 'connected' });
        isInterrupted = false;
      },
      onClose() {
        isInterrupted = true;
      },
      onFrame: emitMessage,
    });
  }

  async function registerDevice() {
    isRegistered = true;
    const pushToken = await loadPushToken();
    const sessionToken = await secureStorage.getToken();
    // The session can end while the tokens are read.
    if (isRegistered) {
      openSocket(sessionToken, pushToken);
    }
    return pushToken;
  }

  function unregisterDevice() {
    isRegistered = false;
    socket?.close();
    socket = null;
  }

  function addListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { register: registerDevice, unregister: unregisterDevice, onMessage: addListener };
}
