import { STALE_TIME_MS } from './queryCache';

/** True for a list of `resource` that is complete and current, so one record can update it. */
export function canUpdateList(query, resource) {
  const { meta, state } = query;
  return (
    Boolean(meta?.isUpdatedByRecord) &&
    meta.resources[0] === resource &&
    state.data?.pages.at(-1).next === null &&
    !query.isStaleByTime(STALE_TIME_MS)
  );
}

/**
 * Returns the paginated `data` with `record` in place of `recordId`, or first if it is new. A
 * `record` that is undefined, or whose fields differ from the list's `params`, is removed.
 */
export function updateListRecord(data, { params, recordId, record }) {
  const isListed = record && Object.keys(params).every((name) => record[name] === params[name]);
  const replacements = isListed ? [record] : [];
  const pages = data.pages.map((page) => ({
    ...page,
    results: page.results.flatMap((item) => (item.id === recordId ? replacements : item)),
  }));
  const wasListed = data.pages.some((page) => page.results.some(({ id }) => id === recordId));
  if (!wasListed) pages[0].results.unshift(...replacements);
  return { ...data, pages };
}
