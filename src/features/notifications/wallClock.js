import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { formatClockTime } from '../../i18n/formatters';

// A fixed day, because a clock change could skip the time today.
const REFERENCE_DATE = '2024-01-10';

/** A Date at the "HH:mm" `time` in the device's zone, for a picker or a formatter. */
export function parseWallClockTime(time) {
  return parseISO(`${REFERENCE_DATE}T${time}`);
}

/** The "HH:mm" of `instant` in the device's zone. */
export function getWallClockTime(instant) {
  return lightFormat(instant, 'HH:mm');
}

/** "22:00" → "10:00 PM", in the device's locale. */
export function formatWallClockTime(time) {
  return formatClockTime(parseWallClockTime(time));
}
