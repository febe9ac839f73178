import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCalendar } from '../../../calendar';
import { AppText } from '../../../components';
import { formatDayName } from '../../../i18n/formatters';
import { spacing, useAppTheme } from '../../../theme';
import { GratitudeNote, PartnerNotePlaceholder } from './GratitudeNote';

const MIN_SIDE_BY_SIDE_WIDTH = 340;
const MAX_SIDE_BY_SIDE_TEXT_LENGTH = 110;

/** A day's notes: side by side when both are short, and otherwise staggered. */
export function GratitudeDay({ day: { date, ownNote, partnerNote } }) {
  const { todayDate } = useCalendar();
  const { width, fontScale } = useWindowDimensions();
  const ruleStyle = [styles.rule, { backgroundColor: useAppTheme().colors.border }];
  const hasPlaceholder = date === todayDate && !partnerNote;
  const isShort = (note) => note?.text.length <= MAX_SIDE_BY_SIDE_TEXT_LENGTH;
  const isSideBySide =
    width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH &&
    isShort(ownNote) &&
    (hasPlaceholder || isShort(partnerNote));
  const ownStyle = isSideBySide ? styles.column : styles.leftNote;
  const partnerStyle = isSideBySide ? styles.column : styles.rightNote;

  return (
    <View style={styles.day}>
      <View style={styles.heading}>
        <View style={ruleStyle} />
        <AppText role="heading" variant="label" color="secondaryText">
          {formatDayName(date, todayDate)}
        </AppText>
        <View style={ruleStyle} />
      </View>
      <View style={isSideBySide ? styles.row : styles.stack}>
        {ownNote && <GratitudeNote note={ownNote} style={ownStyle} />}
        {partnerNote && <GratitudeNote note={partnerNote} style={partnerStyle} />}
        {hasPlaceholder && <PartnerNotePlaceholder style={partnerStyle} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.lg, paddingTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1, height: 1 },
  row: { flexDirection: 'row', gap: spacing.md },
  stack: { gap: spacing.lg },
  column: { flex: 1 },
  leftNote: { marginRight: spacing.xxl },
  rightNote: { marginLeft: spacing.xxl },
});
