/**
 * Pure transitions of the write queue's operation list.
 *
 * @typedef {object} Operation
 * @property {string} id
 * @property {'create' | 'update' | 'delete'} type
 * @property {string} resource First path segment of the route, such as "entries".
 * @property {string} recordId
 * @property {string} [createUrl] The route of a create, when it is not the resource's own.
 * @property {object} [body] Fields that are sent and displayed.
 * @property {object} [localFields] Fields that are only displayed, until the server responds.
 * @property {object} [baseRecord] The record that an update was made on.
 * @property {{fieldName: string, file: object}} [attachment]
 * @property {number} enqueuedAt
 * @property {'pending' | 'failed' | 'synced'} status
 * @property {string} [errorCode]
 * @property {object} [response]
 * @property {number} [syncedAt]
 */

const MAX_SYNCED_OPERATION_COUNT = 100;

export function isUnsynced(operation) {
  return operation.status !== 'synced';
}

export function removeUnsyncedOperations(operations, recordId) {
  return operations.filter((item) => !(item.recordId === recordId && isUnsynced(item)));
}

function replaceOperation(operations, operationId, changes) {
  return operations.map((item) => (item.id === operationId ? { ...item, ...changes } : item));
}

/** An update also corrects and retries its record's failed operation; a delete replaces it. */
export function appendOperation(operations, operation) {
  const failed = operations.find(
    (item) => item.recordId === operation.recordId && item.status === 'failed',
  );
  if (!failed) return [...operations, operation];
  if (operation.type === 'delete' || failed.type === 'delete') {
    return [...removeUnsyncedOperations(operations, operation.recordId), operation];
  }
  const correction = {
    status: 'pending',
    errorCode: undefined,
    body: { ...failed.body, ...operation.body },
  };
  return [...replaceOperation(operations, failed.id, correction), operation];
}

export function markOperationFailed(operations, operationId, errorCode) {
  return replaceOperation(operations, operationId, { status: 'failed', errorCode });
}

/** Recent synced operations are retained to complete lists that were cached before them. */
export function markOperationSynced(operations, operationId, { response, syncedAt }) {
  const updated = replaceOperation(operations, operationId, {
    status: 'synced',
    attachment: undefined,
    baseRecord: undefined,
    response,
    syncedAt,
  });
  const expired = new Set(
    updated
      .filter((item) => !isUnsynced(item))
      .sort((first, second) => first.syncedAt - second.syncedAt)
      .slice(0, -MAX_SYNCED_OPERATION_COUNT),
  );
  return updated.filter((item) => !expired.has(item));
}

/** The pending operations that no earlier operation on the same record precedes. */
export function listSendableOperations(operations) {
  const firstByRecordId = new Map();
  for (const operation of operations.filter(isUnsynced)) {
    if (!firstByRecordId.has(operation.recordId)) {
      firstByRecordId.set(operation.recordId, operation);
    }
  }
  return [...firstByRecordId.values()].filter((operation) => operation.status === 'pending');
}
