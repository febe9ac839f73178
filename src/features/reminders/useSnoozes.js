import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useTranslation } from 'react-i18next';
import { DAY_DURATION_MS } from '../../calendar';
import { useSnackbar } from '../../components';
import { formatClockTime } from '../../i18n/formatters';
import { useAccountValue } from '../../offline';
import { useCurrentUser } from '../../session';
import { delayPastQuietHours } from '../notifications';

const SNOOZE_MINUTES = 15;
// Longer than any delay by quiet hours.
const SNOOZE_RETENTION_MS = 2 * DAY_DURATION_MS;
const NO_SNOOZES = {};

/** `snoozes` maps a reminder's snooze key to its new instant, and survives a restart. */
export function useSnoozes() {
  const { t } = useTranslation('reminders');
  const user = useCurrentUser();
  const showSnackbar = useSnackbar();
  const [snoozes, setSnoozes] = useAccountValue('reminders.snoozes', NO_SNOOZES);

  function snoozeReminder(snoozeKey) {
    const now = Date.now();
    const remindAt = addMinutes(startOfMinute(now), SNOOZE_MINUTES).getTime();
    const isRecent = ([, instant]) => instant > now - SNOOZE_RETENTION_MS;
    setSnoozes((previous) => ({
      ...Object.fromEntries(Object.entries(previous).filter(isRecent)),
      [snoozeKey]: remindAt,
    }));
    const time = formatClockTime(delayPastQuietHours(remindAt, user));
    showSnackbar({ message: t('snoozed', { time }) });
  }

  return { snoozes, snoozeReminder };
}
