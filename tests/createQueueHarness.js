import { createStore } from 'zustand';
import { ApiError } from '../src/api/ApiError';
import { applyOperations } from '../src/offline/applyOperations';
import { createWriteQueue } from '../src/offline/createWriteQueue';
import { createFakeFiles } from './fakes';

export function buildApiError(status, code = 'unknown') {
  return new ApiError({ status, errors: [{ code }] });
}

/** A running write queue on `sendRequest`, which can be restarted from its serialized state. */
export function createQueueHarness(sendRequest) {
  const files = createFakeFiles();
  let queue;

  function startQueue(state) {
    const store = createStore(() => JSON.parse(JSON.stringify(state)));
    queue = createWriteQueue({ store, sendRequest, files, onSynced: () => {} });
    queue.resumeSending();
  }

  startQueue({ operations: [] });
  return {
    files,
    getQueue: () => queue,
    enqueueWrite: (type, recordId, fields) =>
      queue.enqueueOperation({ type, resource: 'entries', recordId, ...fields }),
    restartQueue() {
      queue.closeQueue();
      startQueue(queue.store.getState());
    },
    listRecords: ({ records = [], fetchedAt = 0 } = {}) =>
      applyOperations({ records, fetchedAt, operations: queue.store.getState().operations }),
  };
}
