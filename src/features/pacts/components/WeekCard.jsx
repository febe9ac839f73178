import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekRange, shiftDate, shiftWeekKey, useCalendar } from '../../../calendar';
import { AppText, Button, Card, IconButton, QueryStateView } from '../../../components';
import { spacing, useAppTheme } from '../../../theme';
import { useOccurrences } from '../api';
import { getOccurrenceKey, listDayOccurrences } from '../occurrences';
import { formatWeekday, ISO_WEEKDAYS } from '../wording';
import { PactOccurrenceRow } from './PactOccurrenceRow';
import { WeekDayButton } from './WeekDayButton';

function WeekSchedule({ weekKey, occurrences }) {
  const { t } = useTranslation('pacts');
  const { colors } = useAppTheme();
  const { todayDate } = useCalendar();
  const [pickedDate, setPickedDate] = useState(null);
  const { firstDate } = getWeekRange(weekKey);
  const dates = ISO_WEEKDAYS.map((weekday) => shiftDate(firstDate, weekday - 1));
  const selectedDate = pickedDate ?? (dates.includes(todayDate) ? todayDate : firstDate);
  const selectedOccurrences = listDayOccurrences(occurrences, selectedDate);

  return (
    <Card isList style={styles.card}>
      <View role="radiogroup" aria-label={t('terms.weekdays')} style={styles.days}>
        {dates.map((date) => (
          <WeekDayButton
            key={date}
            date={date}
            occurrences={listDayOccurrences(occurrences, date)}
            isSelected={date === selectedDate}
            onPress={() => setPickedDate(date)}
          />
        ))}
      </View>
      <View style={[styles.rows, { borderColor: colors.border }]}>
        {selectedOccurrences.map((occurrence) => (
          <PactOccurrenceRow key={getOccurrenceKey(occurrence)} occurrence={occurrence} />
        ))}
        {selectedOccurrences.length === 0 && (
          <AppText variant="detail" color="secondaryText" align="center" style={styles.freeDay}>
            {t(selectedDate === todayDate ? 'week.freeToday' : 'week.freeDay', {
              day: formatWeekday(dates.indexOf(selectedDate) + 1, 'long'),
            })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

/** Who does what on each day of this week or the next. */
export function WeekCard() {
  const { t } = useTranslation('pacts');
  const navigation = useNavigation();
  const { currentWeekKey } = useCalendar();
  const { query, occurrences } = useOccurrences();
  const [isNextWeek, setIsNextWeek] = useState(false);
  const weekKey = shiftWeekKey(currentWeekKey, isNextWeek ? 1 : 0);

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          {t(isNextWeek ? 'week.next' : 'week.current')}
        </AppText>
        <IconButton
          variant="plain"
          color="primary"
          icon={isNextWeek ? ChevronLeft : ChevronRight}
          label={t(isNextWeek ? 'week.showCurrent' : 'week.showNext')}
          onPress={() => setIsNextWeek(!isNextWeek)}
        />
        <Button
          size="small"
          icon={Plus}
          label={t('new')}
          onPress={() => navigation.navigate('NewPact')}
          style={styles.newButton}
        />
      </View>
      <QueryStateView query={query}>
        <WeekSchedule key={weekKey} weekKey={weekKey} occurrences={occurrences} />
      </QueryStateView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  newButton: { marginLeft: 'auto' },
  card: { paddingHorizontal: spacing.sm },
  days: { flexDirection: 'row', marginBottom: spacing.sm },
  rows: { marginHorizontal: spacing.sm, paddingTop: spacing.xs, borderTopWidth: 1 },
  freeDay: { paddingVertical: spacing.lg },
});
