import { createContext, use } from 'react';

export const DeviceAdaptersContext = createContext(null);

/** @returns {typeof import('./phoneAdapters').phoneAdapters} The adapters passed to `<App>`. */
export function useDeviceAdapters() {
  return use(DeviceAdaptersContext);
}
