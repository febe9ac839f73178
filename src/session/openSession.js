import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { createStore } from 'zustand';
import { createApiClient } from '../api/createApiClient';
import { createRefreshScheduler } from '../api/createRefreshScheduler';
import { createQueryClient } from '../api/queryCache';
import { createCachePersister, shouldPersistQuery } from '../offline/createCachePersister';
import { createWriteQueue } from '../offline/createWriteQueue';
import { loadPersistedStore } from '../offline/loadPersistedStore';

// Increment when a response shape changes incompatibly. Only the read cache is then discarded.
const CACHE_VERSION = '1';

export function createAnonymousSession({ serverUrl, deviceAdapters }) {
  return {
    userId: null,
    apiClient: createApiClient({ serverUrl, httpAdapter: deviceAdapters.network.httpAdapter }),
    queryClient: createQueryClient(),
    accountStore: createStore(() => ({})),
  };
}

/** Loads one user's read cache, write queue and stored values from the device. */
export async function openUserSession({
  credentials: { token, userId },
  serverUrl,
  deviceAdapters: { network, files },
  onUnauthorized,
  onWriteError,
}) {
  const [cacheKey, queueKey, valuesKey] = ['cache', 'queue', 'values'].map(
    (name) => `evenkeel.${userId}.${name}`,
  );
  const { httpAdapter } = network;
  const apiClient = createApiClient({ serverUrl, httpAdapter, token, onUnauthorized });
  const queryClient = createQueryClient();
  const { sendRequest } = apiClient;
  const scheduleRefresh = createRefreshScheduler({ queryClient, sendRequest });
  const cacheOptions = {
    queryClient,
    persister: createCachePersister(cacheKey),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };

  const [queueStore, accountStore] = await Promise.all([
    loadPersistedStore({ storageKey: queueKey, initialState: { operations: [] }, onWriteError }),
    loadPersistedStore({ storageKey: valuesKey, initialState: {}, onWriteError }),
    // An unreadable cache is removed by the library, and the server has all of its data.
    persistQueryClientRestore(cacheOptions).catch(() => {}),
  ]);
  const stopPersistingCache = persistQueryClientSubscribe(cacheOptions);
  const writeQueue = createWriteQueue({
    store: queueStore,
    sendRequest,
    files,
    onSynced: ({ resource, recordId }, response) =>
      scheduleRefresh({ resource, id: recordId, write: { response } }),
  });

  function releaseResources() {
    writeQueue.closeQueue();
    stopPersistingCache();
  }

  async function eraseReadCache() {
    writeQueue.removeSyncedOperations();
    await Promise.all([cacheOptions.persister.removeClient(), files.clearMediaCache()]);
  }

  async function eraseUnsyncedData() {
    await Promise.all([AsyncStorage.multiRemove([queueKey, valuesKey]), files.deleteFiles(userId)]);
  }

  return {
    userId,
    token,
    apiClient,
    queryClient,
    accountStore,
    writeQueue,
    scheduleRefresh,
    releaseResources,
    eraseReadCache,
    eraseUnsyncedData,
  };
}
