import { createContext, use, useCallback } from 'react';
import { useStore } from 'zustand';

export const AccountStoreContext = createContext(null);
export const DeviceStoreContext = createContext(null);

function useSetStoredValue(store, key, defaultValue) {
  return useCallback(
    (update) =>
      store.setState((state) => ({
        [key]: typeof update === 'function' ? update(state[key] ?? defaultValue) : update,
      })),
    [store, key, defaultValue],
  );
}

function useStoredValue(store, key, defaultValue) {
  const value = useStore(store, (state) => state[key]);
  return [value ?? defaultValue, useSetStoredValue(store, key, defaultValue)];
}

/** Like useState, persisted for the signed-in user: drafts, for example. Undefined clears it. */
export function useAccountValue(key, defaultValue) {
  return useStoredValue(use(AccountStoreContext), key, defaultValue);
}

/** The setter of `useAccountValue`, for a component that must not render when the value changes. */
export function useSetAccountValue(key) {
  return useSetStoredValue(use(AccountStoreContext), key);
}

/** Like useState, persisted for the device whoever is signed in: the appearance, for example. */
export function useDeviceValue(key, defaultValue) {
  return useStoredValue(use(DeviceStoreContext), key, defaultValue);
}
