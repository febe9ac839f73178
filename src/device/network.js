import { AxiosError } from 'axios';
import { fetch } from 'expo/fetch';

async function fetchResponseStream(config) {
  const response = await fetch(`${config.baseURL}${config.url}`, {
    method: config.method.toUpperCase(),
    headers: config.headers.toJSON(),
    body: config.data,
    signal: AbortSignal.timeout(config.timeout),
  });
  const { status } = response;
  if (response.ok) return { status, data: response.body };

  const errorResponse = { status, data: await response.text() };
  throw new AxiosError(`Request failed with status ${status}`, null, config, null, errorResponse);
}

export const network = {
  // Only XMLHttpRequest uploads a `{ uri, name, type }` part and reports its progress.
  httpAdapter: 'xhr',

  /** The axios adapter for a download that may not fit in memory. It yields a ReadableStream. */
  streamingHttpAdapter: fetchResponseStream,

  openWebSocket: (url) => new WebSocket(url),
};
