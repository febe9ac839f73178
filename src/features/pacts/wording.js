import { translate } from '../../i18n';
import { formatMinuteCount } from '../../i18n/formatters';
import { formatWallClockTime } from '../notifications';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WEEKDAY_PRESETS = {
  everyDay: ISO_WEEKDAYS,
  weekdays: [1, 2, 3, 4, 5],
  weekends: [6, 7],
};

/** `style` is 'narrow', 'short' or 'long'. */
export function formatWeekday(isoWeekday, style) {
  // January 1, 2024 is a Monday.
  return new Date(2024, 0, isoWeekday, 12).toLocaleDateString(undefined, { weekday: style });
}

/** The key of `WEEKDAY_PRESETS` that equals the sorted `weekdays`, if any. */
export function findWeekdayPreset(weekdays) {
  return Object.keys(WEEKDAY_PRESETS).find(
    (key) => WEEKDAY_PRESETS[key].join() === weekdays.join(),
  );
}

function formatWeekdays(weekdays) {
  const presetKey = findWeekdayPreset(weekdays);
  if (presetKey) return translate(`pacts:weekdayPresets.${presetKey}`);
  if (weekdays.length > 1) return weekdays.map((day) => formatWeekday(day, 'short')).join(', ');
  return translate('pacts:everyWeekday', { weekday: formatWeekday(weekdays[0], 'long') });
}

export function formatSchedule({ weekdays, time }) {
  const days = formatWeekdays(weekdays);
  return translate('pacts:schedule', { days, time: formatWallClockTime(time) });
}

export function formatAlertLead(alertLeadMin) {
  return translate('pacts:alertLead', { duration: formatMinuteCount(alertLeadMin) });
}

/** Returns `{ name, previous, current }`, as text, for each term that a proposal changes. */
export function listChangedTerms(pact, getUserName) {
  if (!pact.previousTerms) return [];
  const formattersByName = {
    title: String,
    ownerUserId: getUserName,
    weekdays: formatWeekdays,
    time: formatWallClockTime,
    alertLeadMin: formatAlertLead,
    minutes: formatMinuteCount,
  };
  return Object.entries(formattersByName)
    .filter(([name]) => String(pact.previousTerms[name]) !== String(pact[name]))
    .map(([name, formatValue]) => ({
      name,
      previous: formatValue(pact.previousTerms[name]),
      current: formatValue(pact[name]),
    }));
}

/** "Sam paused a pact", for a pact whose latest change the partner made. */
export function formatLastChange({ lastChange, status }, partnerName) {
  const key = lastChange === 'declined' && status === 'active' ? 'kept' : lastChange;
  return translate(`pacts:changes.${key}`, { name: partnerName });
}
