import { createContext, use } from 'react';

export const ApiClientContext = createContext(null);

export function useApiClient() {
  return use(ApiClientContext);
}
