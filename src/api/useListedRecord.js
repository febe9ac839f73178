import { useApiQuery } from './useApiQuery';

/**
 * Returns `{ query, record }` for `recordId`. It is read from `records`, the result of `listQuery`,
 * which works offline. Only a record that is not listed is requested from `resource`.
 */
export function useListedRecord({ resource, recordId, schema, listQuery, records }) {
  const listedRecord = records.find(({ id }) => id === recordId);
  const query = useApiQuery({
    url: `/${resource}/${encodeURIComponent(recordId)}`,
    schema,
    enabled: !listedRecord && !listQuery.isFetching,
    // A retained response would stay readable after its author withdraws the record.
    gcTime: 0,
  });
  return { query, record: listedRecord ?? (query.error?.status === 404 ? null : query.data) };
}
