import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useCurrentUser } from '../../../session';
import { isInQuietHours } from '../quietHours';
import { formatWallClockTime } from '../wallClock';

/** Warns when a reminder at `time` ("HH:mm") falls inside the user's quiet hours. */
export function QuietHoursNotice({ time }) {
  const { t } = useTranslation('reminders');
  const user = useCurrentUser();
  if (!isInQuietHours(time, user)) return null;
  const message = t('quietHours.notice', { time: formatWallClockTime(user.quietEnd) });
  return <Notice icon={Moon} tone="rhythm" message={message} />;
}
