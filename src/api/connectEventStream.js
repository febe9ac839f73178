import { computeRetryDelay } from './computeRetryDelay';

const SESSION_ENDED_CLOSE_CODE = 4401;

/** Opens the event WebSocket and reopens it until the returned function is called. */
export function connectEventStream({
  openWebSocket,
  baseUrl,
  token,
  onReady,
  onEvent,
  onUnauthorized,
}) {
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  function handleMessage({ data }) {
    const message = JSON.parse(data);
    if (message.type === 'ready') {
      failureCount = 0;
      onReady();
    } else {
      onEvent(message);
    }
  }

  function handleClose({ code }) {
    if (code === SESSION_ENDED_CLOSE_CODE) {
      onUnauthorized();
    } else {
      failureCount += 1;
      reconnectTimer = setTimeout(openSocket, computeRetryDelay(failureCount));
    }
  }

  function openSocket() {
    socket = openWebSocket(`${baseUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  openSocket();

  return function closeEventStream() {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    // React Native on Android ignores close() while the socket is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
