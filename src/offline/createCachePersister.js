import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

// Android cannot read an AsyncStorage value above about 2 MB.
const MAX_CACHE_LENGTH = 900_000;

function compareByPriority(first, second) {
  const getPriority = (query) => (query.queryKey[0] === '/me' ? 1 : 0);
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Serializes the current user and the most recently fetched queries that fit the size limit. */
export function serializeCache(persistedClient) {
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of [...persistedClient.clientState.queries].sort(compareByPriority)) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

/** A query whose refetch failed still has data to show offline. */
export function shouldPersistQuery(query) {
  return Boolean(query.meta?.resources) && query.state.data !== undefined;
}

export function createCachePersister(storageKey) {
  let isRemoved = false;
  return createAsyncStoragePersister({
    key: storageKey,
    serialize: serializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      // Writes are throttled, so one can still be due after sign-out has removed the cache.
      setItem: (key, value) => (isRemoved ? undefined : AsyncStorage.setItem(key, value)),
      removeItem(key) {
        isRemoved = true;
        return AsyncStorage.removeItem(key);
      },
    },
  });
}
