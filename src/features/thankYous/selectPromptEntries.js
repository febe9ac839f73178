const MAX_PROMPT_COUNT = 6;

/**
 * The partner's latest entries that have a visible title and are not in `thankedEntries`, one per
 * title. `entries` is ordered newest first.
 */
export function selectPromptEntries({ entries, partnerId, thankedEntries }) {
  const thankedEntryIds = new Set(thankedEntries.map(({ entryId }) => entryId));
  const entriesByTitle = new Map();
  for (const entry of entries) {
    const title = entry.title?.toLowerCase();
    if (entry.userId === partnerId && title && !entriesByTitle.has(title)) {
      entriesByTitle.set(title, entry);
    }
  }
  return [...entriesByTitle.values()]
    .filter((entry) => !thankedEntryIds.has(entry.id))
    .slice(0, MAX_PROMPT_COUNT);
}
