import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDeviceDate, useCurrentMinute, useDeviceDate } from '../../../calendar';
import { AppText, SyncStatusLabel } from '../../../components';
import { formatClockTime, formatDayAndTime } from '../../../i18n/formatters';
import { spacing, useAppTheme } from '../../../theme';

/** Omits the day of `time` when it is `impliedDate`. */
function TimeLabel({ icon: Icon, color, labelKey, time, impliedDate }) {
  const { t } = useTranslation('todos');
  const { colors } = useAppTheme();
  const now = useCurrentMinute();
  if (!time) return null;
  const text =
    getDeviceDate(time) === impliedDate ? formatClockTime(time) : formatDayAndTime(time, now);
  return (
    <View role="img" aria-label={t(labelKey, { time: text })} style={styles.time}>
      <Icon size={14} color={colors[color]} />
      <AppText variant="detail" color={color} style={styles.timeText}>
        {text}
      </AppText>
    </View>
  );
}

export function TodoDetails({ todo }) {
  const todayDate = useDeviceDate();
  if (todo.done) return <SyncStatusLabel record={todo} />;
  return (
    <View style={styles.details}>
      <TimeLabel
        icon={CalendarClock}
        color="secondaryText"
        labelKey="dueAt"
        time={todo.dueAt}
        impliedDate={todayDate}
      />
      <TimeLabel
        icon={Bell}
        color="primary"
        labelKey="remindAt"
        time={todo.remindAt}
        impliedDate={todo.dueAt ? getDeviceDate(todo.dueAt) : todayDate}
      />
      <SyncStatusLabel record={todo} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  time: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  timeText: { flexShrink: 1 },
});
