/**
 * @typedef {object} Occurrence One day of a pact.
 * @property {string} pactId
 * @property {string} date YYYY-MM-DD in the couple's zone.
 * @property {string} startsAt
 * @property {string} alertAt
 * @property {string} ownerUserId The pact's owner, or the partner who took this occurrence.
 * @property {boolean} isSkipped
 * @property {boolean} isProvisional
 * @property {{entryId: string, userId: string} | null} completion
 * @property {{title: string, minutes: number, icon: string, ownerUserId: string}} pact
 */

export function getOccurrenceKey({ pactId, date }) {
  return `${pactId}/${date}`;
}

/** The entries that complete the server's `occurrences`, as records for the write queue. */
export function listCompletionEntries(occurrences) {
  return occurrences.flatMap(({ completion }) => (completion ? [{ id: completion.entryId }] : []));
}

/**
 * Joins the server's occurrences with their pacts. `entries` is `listCompletionEntries` with the
 * queued writes applied: a deleted entry reopens its occurrence, and a created one completes it.
 *
 * @returns {Occurrence[]}
 */
export function mergeOccurrences({ results, pacts }, entries) {
  const pactsById = new Map(pacts.map((pact) => [pact.id, pact]));
  const entryIds = new Set(entries.map((entry) => entry.id));
  const queuedCompletionsByKey = new Map(
    entries
      .filter((entry) => entry.pactId && entry.syncStatus !== 'failed')
      .map((entry) => [getOccurrenceKey(entry), { entryId: entry.id, userId: entry.userId }]),
  );

  function findCompletion(occurrence) {
    if (entryIds.has(occurrence.completion?.entryId)) return occurrence.completion;
    return queuedCompletionsByKey.get(getOccurrenceKey(occurrence)) ?? null;
  }

  return results.map((occurrence) => ({
    ...occurrence,
    pact: pactsById.get(occurrence.pactId),
    completion: findCompletion(occurrence),
  }));
}

/** The agreed occurrences on `date`. A provisional one is only an alert. */
export function listDayOccurrences(occurrences, date) {
  return occurrences.filter((item) => item.date === date && !item.isProvisional);
}

export function selectAlerts(occurrences, userId) {
  return occurrences
    .filter((item) => item.ownerUserId === userId && !item.completion && !item.isSkipped)
    .map(({ pactId, date, pact, startsAt, alertAt, isProvisional }) => ({
      pactId,
      date,
      title: pact.title,
      startsAt,
      alertAt,
      isProvisional,
    }));
}

/** Returns 'done', 'skipped', 'taken' (from the pact's owner) or 'open'. */
export function getOccurrenceState({ completion, isSkipped, ownerUserId, pact }) {
  if (completion) return 'done';
  if (isSkipped) return 'skipped';
  return ownerUserId === pact.ownerUserId ? 'open' : 'taken';
}

export function canTakeOccurrence(occurrence, todayDate) {
  return getOccurrenceState(occurrence) === 'skipped' && occurrence.date >= todayDate;
}
