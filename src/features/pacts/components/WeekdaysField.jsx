import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ChoiceGroup, LabeledField, ScalePressable } from '../../../components';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '../../../theme';
import { findWeekdayPreset, formatWeekday, ISO_WEEKDAYS, WEEKDAY_PRESETS } from '../wording';

/** `value` is a sorted array of ISO weekdays. */
export function WeekdaysField({ value, onChange, error }) {
  const { t } = useTranslation('pacts');
  const { colors } = useAppTheme();
  const isSelected = (weekday) => value.includes(weekday);

  function toggleWeekday(weekday) {
    onChange(
      isSelected(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday].sort(),
    );
  }

  return (
    <LabeledField label={t('form.weekdays')} error={error}>
      <View role="group" aria-label={t('form.weekdays')} style={styles.days}>
        {ISO_WEEKDAYS.map((weekday) => (
          <ScalePressable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={isSelected(weekday)}
            hitSlop={spacing.xs / 2}
            onPress={() => toggleWeekday(weekday)}
            style={[
              styles.day,
              { backgroundColor: isSelected(weekday) ? colors.primary : colors.surfaceVariant },
            ]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected(weekday) ? 'onPrimary' : 'secondaryText'}
              maxFontSizeMultiplier={1.5}
            >
              {formatWeekday(weekday, 'narrow')}
            </AppText>
          </ScalePressable>
        ))}
      </View>
      <ChoiceGroup
        label={t('terms.weekdays')}
        isLabelHidden
        columnCount={3}
        options={Object.keys(WEEKDAY_PRESETS).map((key) => ({
          value: key,
          label: t(`weekdayPresets.${key}`),
        }))}
        value={findWeekdayPreset(value)}
        onChange={(key) => onChange(WEEKDAY_PRESETS[key])}
      />
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radii.tile,
  },
});
