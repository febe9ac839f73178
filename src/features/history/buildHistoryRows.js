import { sumMinutes } from '../entries';

/** `filters` maps entry fields to required values. An undefined value matches every entry. */
export function filterEntries(entries, filters) {
  const activeFilters = Object.entries(filters).filter(([, value]) => value !== undefined);
  return entries.filter((entry) => activeFilters.every(([name, value]) => entry[name] === value));
}

/** Flattens sorted `entries` into list rows: a 'day' heading, then that day's 'entry' rows. */
export function buildHistoryRows(entries) {
  const dates = [...new Set(entries.map((entry) => entry.localDate))];
  return dates.flatMap((date) => {
    const dayEntries = entries.filter((entry) => entry.localDate === date);
    return [
      { id: date, type: 'day', date, minutes: sumMinutes(dayEntries) },
      ...dayEntries.map((entry, index) => ({
        id: entry.id,
        type: 'entry',
        entry,
        isFirst: index === 0,
        isLast: index === dayEntries.length - 1,
      })),
    ];
  });
}
