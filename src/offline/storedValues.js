import { createContext, use, useCallback } from 'react';
import { useStore } from 'zustand';

export const AccountStoreContext = createContext(null);
export const DeviceStoreContext = createContext(null);

function useStoredValue(store, key, defaultValue) {
  const value = useStore(store, (state) => state[key]);
  const setValue = useCallback(
    (update) =>
      store.setState((state) => ({
        [key]: typeof update === 'function' ? update(state[key] ?? defaultValue) : update,
      })),
    [store, key, defaultValue],
  );
  return [value ?? defaultValue, setValue];
}

/** Like useState, persisted for the signed-in user: drafts, for example. Undefined clears it. */
export function useAccountValue(key, defaultValue) {
  return useStoredValue(use(AccountStoreContext), key, defaultValue);
}

/** The setter of `useAccountValue`, for a component that must not render when the value changes. */
export function useSetAccountValue(key) {
  const store = use(AccountStoreContext);
  return (value) => store.setState({ [key]: value });
}

/** Like useState, persisted for the device whoever is signed in: the appearance, for example. */
export function useDeviceValue(key, defaultValue) {
  return useStoredValue(use(DeviceStoreContext), key, defaultValue);
}
