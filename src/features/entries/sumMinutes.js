export function sumMinutes(entries) {
  return entries.reduce((total, entry) => total + entry.minutes, 0);
}
