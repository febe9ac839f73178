import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { computeRetryDelay } from '../api/computeRetryDelay';
import { buildOperationRequest } from './buildOperationRequest';
import {
  appendOperation,
  isUnsynced,
  listSendableOperations,
  markOperationFailed,
  markOperationSynced,
  removeUnsyncedOperations,
} from './operations';

/** Uploads and JSON writes are sent on separate channels, so a slow upload delays no entry. */
function getChannel(operation) {
  return operation.attachment ? 'upload' : 'json';
}

function isRecordDeleted(operation, error) {
  return error.status === 410 || (error.code === 'not_found' && operation.type !== 'create');
}

/** Sends the operations of the persisted `store`, in order per record, while it is resumed. */
export function createWriteQueue({ store, sendRequest, files, onSynced }) {
  const uploadProgressStore = createStore(() => ({}));
  const busyChannels = new Set();
  const failureCountsById = new Map();
  const delayTimersById = new Map();
  const abortController = new AbortController();
  let isPaused = true;

  function updateOperations(transform) {
    const previous = store.getState().operations;
    const operations = transform(previous);
    store.setState({ operations });
    const retainedAttachments = new Set(operations.map((operation) => operation.attachment));
    for (const { attachment } of previous) {
      if (attachment && !retainedAttachments.has(attachment)) files.deleteFile(attachment.file);
    }
    sendNextOperations();
  }

  function clearDelay(operationId) {
    clearTimeout(delayTimersById.get(operationId));
    delayTimersById.delete(operationId);
  }

  function delayOperation(operationId, delayMs) {
    const timer = setTimeout(() => {
      clearDelay(operationId);
      sendNextOperations();
    }, delayMs);
    delayTimersById.set(operationId, timer);
  }

  function completeOperation(operation, response) {
    failureCountsById.delete(operation.id);
    onSynced(operation, response);
    const result = { response, syncedAt: Date.now() };
    updateOperations((operations) => markOperationSynced(operations, operation.id, result));
  }

  function handleSendError(operation, error) {
    if (isRecordDeleted(operation, error)) {
      completeOperation(operation, undefined);
    } else if (error.status === 401) {
      isPaused = true;
    } else if (error.isRetryable) {
      const failureCount = (failureCountsById.get(operation.id) ?? 0) + 1;
      failureCountsById.set(operation.id, failureCount);
      delayOperation(operation.id, computeRetryDelay(failureCount));
    } else {
      updateOperations((operations) => markOperationFailed(operations, operation.id, error.code));
    }
  }

  async function sendOperation(operation) {
    const { signal } = abortController;
    const onUploadProgress =
      operation.attachment &&
      (({ progress }) => uploadProgressStore.setState({ [operation.recordId]: progress }));
    busyChannels.add(getChannel(operation));
    try {
      const request = await buildOperationRequest(operation, files);
      completeOperation(operation, await sendRequest({ ...request, signal, onUploadProgress }));
    } catch (error) {
      if (!signal.aborted) handleSendError(operation, error);
    }
    busyChannels.delete(getChannel(operation));
    sendNextOperations();
  }

  function sendNextOperations() {
    if (isPaused) return;
    for (const operation of listSendableOperations(store.getState().operations)) {
      if (!delayTimersById.has(operation.id) && !busyChannels.has(getChannel(operation))) {
        sendOperation(operation);
      }
    }
  }

  return {
    store,
    uploadProgressStore,

    /** Returns the new operation's id. `delayMs` holds it back so that it can be cancelled. */
    enqueueOperation({ delayMs, ...fields }) {
      // The server orders edits by this time, so it must increase even if the clock does not.
      const lastEnqueuedAt = store.getState().operations.at(-1)?.enqueuedAt ?? 0;
      const enqueuedAt = Math.max(Date.now(), lastEnqueuedAt + 1);
      const operation = { ...fields, id: randomUUID(), status: 'pending', enqueuedAt };
      if (delayMs) delayOperation(operation.id, delayMs);
      updateOperations((operations) => appendOperation(operations, operation));
      return operation.id;
    },

    /** Removes an operation during its `delayMs`. */
    cancelOperation(operationId) {
      clearDelay(operationId);
      updateOperations((operations) => operations.filter(({ id }) => id !== operationId));
    },

    discardRecordOperations(recordId) {
      updateOperations((operations) => removeUnsyncedOperations(operations, recordId));
    },

    removeSyncedOperations() {
      updateOperations((operations) => operations.filter(isUnsynced));
    },

    /** Starts sending, without waiting for the backoff of earlier failures. */
    resumeSending() {
      isPaused = false;
      [...failureCountsById.keys()].forEach(clearDelay);
      sendNextOperations();
    },

    pauseSending() {
      isPaused = true;
    },

    /** Stops this instance permanently, so that it cannot overwrite a later instance's state. */
    closeQueue() {
      isPaused = true;
      abortController.abort();
      [...delayTimersById.keys()].forEach(clearDelay);
    },
  };
}
