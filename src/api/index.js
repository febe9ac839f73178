export { useApiClient } from './ApiClientContext';
export { ApiError } from './ApiError';
export { UPLOAD_TIMEOUT_MS } from './createApiClient';
export { useApiMutation } from './useApiMutation';
export {
  buildQueryKey,
  loadNextPage,
  useAllPagesQuery,
  useApiQuery,
  usePaginatedQuery,
} from './useApiQuery';
export { useListedRecord } from './useListedRecord';
