import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCalendar } from '../../../calendar';
import { AppText, HorizontalScroll, LabeledField, ScalePressable } from '../../../components';
import { formatDayName } from '../../../i18n/formatters';
import { radii, spacing, useAppTheme } from '../../../theme';
import { EntryIcon } from '../../entries';

const PROMPT_WIDTH = 132;

function EntryPrompt({ entry, isSelected, onPress }) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { todayDate } = useCalendar();
  const borderColor = isSelected ? colors.presence : colors.border;
  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      aria-label={entry.title}
      onPress={onPress}
      style={[
        styles.prompt,
        { width: PROMPT_WIDTH * fontScale, backgroundColor: colors.surface, borderColor },
      ]}
    >
      <View style={styles.icons}>
        <EntryIcon entry={entry} size={36} />
        <Heart size={20} color={colors.presence} fill={isSelected ? colors.presence : 'none'} />
      </View>
      <View>
        <AppText variant="detailStrong" numberOfLines={2}>
          {entry.title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatDayName(entry.localDate, todayDate)}
        </AppText>
      </View>
    </ScalePressable>
  );
}

/** An optional choice among `entries`. `value` is an entry's id or null. */
export function EntryPrompts({ entries, value, onChange }) {
  const { t } = useTranslation('thankYous');
  if (entries.length === 0) return null;
  return (
    <LabeledField label={t('sheet.promptsLabel')}>
      <HorizontalScroll role="radiogroup" aria-label={t('sheet.promptsLabel')}>
        {entries.map((entry) => (
          <EntryPrompt
            key={entry.id}
            entry={entry}
            isSelected={entry.id === value}
            onPress={() => onChange(entry.id === value ? null : entry.id)}
          />
        ))}
      </HorizontalScroll>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  prompt: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.control,
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
});
