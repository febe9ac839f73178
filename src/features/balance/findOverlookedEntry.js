/** Work that leaves the least trace around the home comes first. */
const AREAS_BY_VISIBILITY = ['admin', 'errands', 'emotional', 'parenting', 'chores', 'other'];

/** The partner's entry that the viewer is least likely to have noticed. `entries` are newest first. */
export function findOverlookedEntry(entries, partnerId) {
  const countRepeats = ({ title }) => entries.filter((entry) => entry.title === title).length;
  const getAreaRank = ({ area }) => AREAS_BY_VISIBILITY.indexOf(area);
  const [overlookedEntry] = entries
    .filter((entry) => entry.userId === partnerId && !entry.isTitleHidden)
    // The viewer already knows about a task that they asked for or agreed on.
    .filter((entry) => entry.source !== 'request' && entry.source !== 'pact')
    .sort(
      (first, second) =>
        getAreaRank(first) - getAreaRank(second) || countRepeats(first) - countRepeats(second),
    );
  return overlookedEntry;
}
