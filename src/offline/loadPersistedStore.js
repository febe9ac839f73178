import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

const FORMAT_VERSION = 1;

/**
 * Resolves to a zustand store that is written to `storageKey` on every change. It rejects when the
 * stored state cannot be read, so that an empty state never overwrites it.
 */
export async function loadPersistedStore({ storageKey, initialState, onWriteError }) {
  const serialized = await AsyncStorage.getItem(storageKey);
  const stored = JSON.parse(serialized) ?? { version: FORMAT_VERSION, state: initialState };
  if (stored.version !== FORMAT_VERSION) {
    throw new Error(`${storageKey} has version ${stored.version}, expected ${FORMAT_VERSION}`);
  }
  const store = createStore(() => stored.state);
  store.subscribe((state) => {
    const payload = JSON.stringify({ version: FORMAT_VERSION, state });
    AsyncStorage.setItem(storageKey, payload).catch(onWriteError);
  });
  return store;
}
