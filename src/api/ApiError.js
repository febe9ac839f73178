/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ status, errors }) {
    super(`Request failed with status ${status} and code ${errors[0].code}`);
    this.name = 'ApiError';
    this.status = status;
    this.errors = errors;
    this.code = errors[0].code;
  }

  get isRetryable() {
    return this.status === null || [408, 429].includes(this.status) || this.status >= 500;
  }
}

function readErrorBody({ data, headers }) {
  const isBinaryJson = data instanceof ArrayBuffer && headers['content-type']?.includes('json');
  return isBinaryJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

export function convertAxiosError({ response }) {
  if (!response) return new ApiError({ status: null, errors: [{ code: 'network_error' }] });
  // A reverse proxy's error page does not have the API's error shape.
  const errors = readErrorBody(response)?.errors ?? [{ code: 'unknown' }];
  return new ApiError({ status: response.status, errors });
}
