import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCalendar } from '../../../calendar';
import { AppText, ScalePressable } from '../../../components';
import { formatDayName } from '../../../i18n/formatters';
import { radii, spacing, useAppTheme } from '../../../theme';
import { formatWeekday } from '../wording';
import { MemberAvatar } from './MemberAvatar';

const MARKER_SIZE = 20;
const MAX_MARKER_COUNT = 3;
// Seven columns share the screen's width.
const MAX_FONT_SCALE = 1.3;

function OccurrenceMarker({ occurrence }) {
  const { colors } = useAppTheme();
  if (occurrence.completion) {
    return (
      <View style={[styles.marker, { backgroundColor: colors.care }]}>
        <Check size={12} strokeWidth={3} color={colors.surface} />
      </View>
    );
  }
  if (occurrence.isSkipped) {
    return <View style={[styles.marker, styles.skipped, { borderColor: colors.strongBorder }]} />;
  }
  return <MemberAvatar userId={occurrence.ownerUserId} size={MARKER_SIZE} />;
}

export function WeekDayButton({ date, occurrences, isSelected, onPress }) {
  const { t } = useTranslation('pacts');
  const { colors } = useAppTheme();
  const { todayDate } = useCalendar();
  const day = parseISO(date);
  const count = occurrences.length;
  const markerCount = count > MAX_MARKER_COUNT ? MAX_MARKER_COUNT - 1 : count;

  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('week.day', { day: formatDayName(date, todayDate), count })}
      onPress={onPress}
      style={[
        styles.day,
        isSelected && { backgroundColor: colors.primaryContainer },
        date === todayDate && { borderColor: colors.primary },
      ]}
    >
      <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatWeekday(getISODay(day), 'narrow')}
      </AppText>
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'primary' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {day.getDate()}
      </AppText>
      <View aria-hidden style={styles.markers}>
        {occurrences.slice(0, markerCount).map((occurrence) => (
          <OccurrenceMarker key={occurrence.pactId} occurrence={occurrence} />
        ))}
        {count === 0 && <View style={[styles.emptyMarker, { backgroundColor: colors.border }]} />}
        {count > markerCount && (
          <AppText variant="label" color="secondaryText" allowFontScaling={false}>
            {`+${count - markerCount}`}
          </AppText>
        )}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  markers: { alignItems: 'center', gap: 3, minHeight: MARKER_SIZE, marginTop: spacing.xs },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
  },
  emptyMarker: { width: 6, height: 6, marginTop: 7, borderRadius: radii.pill },
  skipped: { borderWidth: 1.5, borderStyle: 'dashed' },
});
