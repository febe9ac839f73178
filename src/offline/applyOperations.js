import { isUnsynced } from './operations';

function getSyncFields(record, operation) {
  if (record?.syncStatus === 'failed') return {};
  const { status, errorCode, enqueuedAt } = operation;
  return { syncStatus: status, syncErrorCode: errorCode, queuedAt: enqueuedAt };
}

/** Returns the record after `operation`, or undefined when it no longer exists. */
function applyOperation(record, operation) {
  if (operation.type === 'delete') {
    const isStillStored = record && operation.status === 'failed';
    return isStillStored ? { ...record, ...getSyncFields(record, operation) } : undefined;
  }
  if (operation.status === 'synced') return operation.response;
  return {
    ...(record ?? operation.baseRecord),
    ...operation.body,
    ...operation.localFields,
    ...(operation.attachment && { attachment: operation.attachment }),
    ...getSyncFields(record, operation),
  };
}

/**
 * Returns `records`, fetched at `fetchedAt`, with the `operations` that they do not reflect yet.
 * New records come last. A record with unsent changes has `syncStatus` 'pending' or 'failed'.
 */
export function applyOperations({ records, fetchedAt, operations }) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const operation of operations) {
    if (!isUnsynced(operation) && operation.syncedAt < fetchedAt) continue;
    const record = applyOperation(recordsById.get(operation.recordId), operation);
    if (record) recordsById.set(operation.recordId, record);
    else recordsById.delete(operation.recordId);
  }
  return [...recordsById.values()];
}
