import { AppState } from 'react-native';

const SUBPROTOCOL = 'ashinami.v1';
const FIRST_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 30_000;
const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat frame every 25 s.
const SILENCE_TIMEOUT_MS = 40_000;
/** The session has ended (4401), or the rider is no longer a participant (4403). */
const FINAL_CLOSE_CODES = [4401, 4403];

/** Jitter prevents simultaneous reconnections after a server process stops. */
function computeBackoffMs(failureCount) {
  return Math.min(FIRST_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) * (1 - Math.random() / 2);
}

/** Android ignores `close` while a socket is connecting, and the socket then opens. */
function closeOnOpen(event) {
  event.target.close();
}

/**
 * Keeps a WebSocket of JSON frames open until `close` is called. It reconnects with backoff after
 * a close or a silence, and at once when the app returns to the foreground.
 *
 * @param {object} options
 * @param {string} options.url An http or https URL.
 * @param {string[]} options.protocols Subprotocols, which carry tokens in place of the URL.
 */
export function openReconnectingSocket({ url, protocols, onOpen, onFrame, onClose }) {
  let socket = null;
  let failureCount = 0;
  let timer;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  // A dead connection never completes the closing handshake, so its close event is not awaited.
  function discardSocket() {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, { onopen: closeOnOpen, onmessage: null, onclose: null }).close();
      socket = null;
    }
  }

  function handleFailure(closeCode) {
    discardSocket();
    if (!FINAL_CLOSE_CODES.includes(closeCode)) {
      restartTimer(connectSocket, computeBackoffMs(failureCount));
      failureCount += 1;
    }
    onClose();
  }

  function handleOpen() {
    restartTimer(handleFailure, SILENCE_TIMEOUT_MS);
    onOpen();
  }

  function handleMessage({ data }) {
    failureCount = 0;
    restartTimer(handleFailure, SILENCE_TIMEOUT_MS);
    const frame = JSON.parse(data);
    if (frame.type !== 'heartbeat') {
      onFrame(frame);
    }
  }

  function connectSocket() {
    discardSocket();
    socket = new WebSocket(url.replace(/^http/, 'ws'), [SUBPROTOCOL, ...protocols]);
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) => handleFailure(code);
    restartTimer(handleFailure, CONNECT_TIMEOUT_MS);
  }

  connectSocket();
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      connectSocket();
    }
  });

  return {
    /** Drops `frame` unless the socket is open. */
    sendFrame(frame) {
      if (socket?.readyState === WebSocket.OPEN) {
        socket.send(JSON.stringify(frame));
      }
    },
    reconnectWithBackoff: handleFailure,
    close() {
      appStateSubscription.remove();
      discardSocket();
    },
  };
}
