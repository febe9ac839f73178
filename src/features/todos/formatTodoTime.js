import { translate } from '../../i18n';
import { formatClockTime, formatDayOfInstant } from '../../i18n/formatters';

/** "Tomorrow, 9:00 AM", in the device's zone and locale. */
export function formatTodoTime(instant) {
  const parts = { day: formatDayOfInstant(instant), time: formatClockTime(instant) };
  return translate('todos:dayAndTime', parts);
}
