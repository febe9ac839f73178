import { create as createAxiosInstance } from 'axios';
import { convertAxiosError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 180_000;

export function createApiClient({ serverUrl, httpAdapter, token, onUnauthorized }) {
  const baseUrl = `${serverUrl}/api/v1`;
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const http = createAxiosInstance({
    baseURL: baseUrl,
    headers,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: httpAdapter,
  });

  /**
   * Takes an axios request config and resolves to the response body, validated by `schema` when
   * given. Rejects with an ApiError.
   */
  async function sendRequest({ schema, ...config }) {
    const response = await http.request(config).catch((axiosError) => {
      const error = convertAxiosError(axiosError);
      if (error.status === 401) onUnauthorized?.();
      throw error;
    });
    return schema ? schema.parse(response.data) : response.data;
  }

  /** The `source` with which an image or audio player loads the API route at `path`. */
  function buildMediaSource(path) {
    return { uri: `${baseUrl}${path}`, headers };
  }

  return { baseUrl, sendRequest, buildMediaSource };
}
