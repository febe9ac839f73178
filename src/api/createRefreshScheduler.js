import { canUpdateList, updateListRecord } from './listUpdates';
import { buildResourceFilter, refreshQueries } from './queryCache';

const DEBOUNCE_MS = 30;

/**
 * Returns `scheduleRefresh({ resource, id, write })`, which brings the resource's queries up to
 * date. `write` is `{ response }` for this device's own write, and absent for an event. Calls are
 * debounced, so that a write and its event cause one refresh.
 */
export function createRefreshScheduler({ queryClient, sendRequest }) {
  const batchesByResource = new Map();

  /** Resolves to the record that all `changes` name, or to undefined if it was deleted. */
  async function readChangedRecord(changes) {
    const writes = changes.flatMap(({ write }) => write ?? []);
    // Each own write causes one event. A further event reports a change from elsewhere.
    const eventCount = changes.length - writes.length;
    if (eventCount <= writes.length) return writes.at(-1).response;
    const [{ resource, id }] = changes;
    return sendRequest({ url: `/${resource}/${id}` }).catch((error) => {
      if (error.code !== 'not_found') throw error;
    });
  }

  async function applyChanges(changes) {
    const [{ resource, id }] = changes;
    const queries = queryClient.getQueryCache().findAll(buildResourceFilter(resource));
    const isOneRecord = changes.every((change) => change.id === id);
    const lists = queries.filter((query) => isOneRecord && canUpdateList(query, resource));
    refetchQueries(queries.filter((query) => !lists.includes(query)));

    const [result] = await Promise.allSettled([lists.length > 0 && readChangedRecord(changes)]);
    // A later batch includes these changes, and reads a newer record.
    if (batchesByResource.get(resource)?.changes !== changes) return;
    batchesByResource.delete(resource);
    for (const list of lists) {
      if (result.status === 'fulfilled' && canUpdateList(list, resource)) {
        const update = { params: list.queryKey[1], recordId: id, record: result.value };
        queryClient.setQueryData(list.queryKey, (data) => updateListRecord(data, update));
      } else {
        refetchQueries([list]);
      }
    }
  }

  function refetchQueries(queries) {
    refreshQueries(queryClient, { predicate: (query) => queries.includes(query) });
  }

  return function scheduleRefresh(change) {
    // Responses in flight may predate the change.
    queryClient.cancelQueries(buildResourceFilter(change.resource));
    const previousBatch = batchesByResource.get(change.resource);
    clearTimeout(previousBatch?.timer);
    const changes = [...(previousBatch?.changes ?? []), change];
    const timer = setTimeout(applyChanges, DEBOUNCE_MS, changes);
    batchesByResource.set(change.resource, { changes, timer });
  };
}
