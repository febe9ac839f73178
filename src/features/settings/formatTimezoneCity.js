/** "America/New_York" → "New York". */
export function formatTimezoneCity(timezone) {
  const city = timezone.split('/').pop().replace(/_/g, ' ');
  // The sign in a name such as Etc/GMT+5 is the opposite of the zone's offset.
  return city.replace(/^GMT([+-])/, (_match, sign) => (sign === '+' ? 'UTC−' : 'UTC+'));
}
