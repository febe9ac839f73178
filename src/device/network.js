export const network = {
  // Only XMLHttpRequest uploads a `{ uri, name, type }` part and reports its progress.
  httpAdapter: 'xhr',
  openWebSocket: (url) => new WebSocket(url),
};
