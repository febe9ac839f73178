import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../../calendar';
import { AppText } from '../../../components';
import { formatDayName, formatMinuteCount } from '../../../i18n/formatters';
import { spacing } from '../../../theme';

export function DayHeading({ date, minutes }) {
  const { todayDate } = useCalendar();
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="title" style={styles.day}>
        {formatDayName(date, todayDate)}
      </AppText>
      <AppText variant="detail" color="secondaryText">
        {formatMinuteCount(minutes)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.md },
  day: { flex: 1 },
});
