import { randomUUID } from 'expo-crypto';
import { createContext, use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useScreen } from '../components/ScreenContext';
import { SNACKBAR_DURATION_MS, useSnackbar } from '../components/SnackbarContext';
import { applyOperations } from './applyOperations';
import { isUnsynced } from './operations';

// A deleted record cannot be restored, so its delete is held until Undo has left the screen.
const UNDO_DELAY_MS = SNACKBAR_DURATION_MS + 1000;

export const WriteQueueContext = createContext(null);

/** Offline-capable writes to the REST resource at `/${resource}`. */
export function useQueuedWrites(resource) {
  const queue = use(WriteQueueContext);
  const showSnackbar = useSnackbar();

  return useMemo(() => {
    function enqueueWrite(type, recordId, fields) {
      return queue.enqueueOperation({ type, resource, recordId, ...fields });
    }

    return {
      /** Returns the record's id, which is generated unless `fields` has one. */
      createRecord(fields, { localFields, attachment, createUrl } = {}) {
        const body = { ...fields, id: fields.id ?? randomUUID() };
        enqueueWrite('create', body.id, { body, localFields, attachment, createUrl });
        return body.id;
      },

      /** Sends the `fields` whose values differ from `record`. */
      updateRecord(record, fields, { localFields, attachment } = {}) {
        const changes = Object.entries(fields).filter(([name, value]) => value !== record[name]);
        if (changes.length === 0 && !attachment && record.syncStatus !== 'failed') return;
        const body = Object.fromEntries(changes);
        enqueueWrite('update', record.id, { body, localFields, attachment, baseRecord: record });
      },

      deleteRecord(recordId) {
        enqueueWrite('delete', recordId);
      },

      deleteRecordWithUndo(recordId, message) {
        const operationId = enqueueWrite('delete', recordId, { delayMs: UNDO_DELAY_MS });
        showSnackbar({ message, onUndo: () => queue.cancelOperation(operationId) });
      },

      hasSyncedSince: (time) =>
        queue.store
          .getState()
          .operations.some((item) => item.resource === resource && item.syncedAt >= time),

      /** Drops the unsent changes of a record whose `syncStatus` is 'failed'. */
      discardChanges: queue.discardRecordOperations,
    };
  }, [queue, resource, showSnackbar]);
}

function useResourceOperations(resource, isRelevant = () => true) {
  const { store } = use(WriteQueueContext);
  const { getIsFocused } = useScreen();
  const selectOperations = useShallow((state) =>
    state.operations.filter((item) => item.resource === resource && isRelevant(item)),
  );
  const subscribe = useCallback(
    (onChange) =>
      store.subscribe(() => {
        if (getIsFocused()) onChange();
        // A hidden screen renders after the next frame, so that it does not delay the visible one.
        else requestAnimationFrame(() => setTimeout(onChange));
      }),
    [store, getIsFocused],
  );
  return useSyncExternalStore(subscribe, () => selectOperations(store.getState()));
}

/**
 * The array in `query.data` with the queued writes to `resource` applied. The result includes
 * queued records that do not match the query's parameters, so the caller filters and sorts it.
 * An operation that the optional `isRelevant` rejects is ignored, and causes no render.
 */
export function useRecordsWithQueuedWrites(resource, { data, dataUpdatedAt }, isRelevant) {
  const operations = useResourceOperations(resource, isRelevant);
  return useMemo(
    () => applyOperations({ records: data ?? [], fetchedAt: dataUpdatedAt, operations }),
    [data, dataUpdatedAt, operations],
  );
}

export function useUnsyncedRecordCount() {
  return useStore(
    use(WriteQueueContext).store,
    (state) => new Set(state.operations.filter(isUnsynced).map((item) => item.recordId)).size,
  );
}

/** The uploaded fraction (0 to 1) of a record's attachment, or undefined before it starts. */
export function useUploadProgress(recordId) {
  return useStore(use(WriteQueueContext).uploadProgressStore, (state) => state[recordId]);
}
