import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText, DateTimePrompt, LabeledField, ScalePressable } from '../../../components';
import { formatTimezoneCity } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { radii, spacing, useAppTheme } from '../../../theme';
import { formatWallClockTime, getWallClockTime, parseWallClockTime } from '../../notifications';

/** `value` is "HH:mm" in the couple's zone, which is named when the user is in another. */
export function TimeField({ value, onChange, error }) {
  const { t } = useTranslation('pacts');
  const { colors } = useAppTheme();
  const { timezone, couple } = useCurrentUser();
  const [isPicking, setIsPicking] = useState(false);
  const time = formatWallClockTime(value);
  const city = formatTimezoneCity(couple.timezone);
  const hint = timezone === couple.timezone ? null : t('form.timezone', { city });

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function confirmTime(instant) {
    setIsPicking(false);
    onChange(getWallClockTime(instant));
  }

  return (
    <LabeledField label={t('form.time')} hint={hint} error={error}>
      <ScalePressable
        aria-label={t('form.timeLabel', { time })}
        onPress={openPicker}
        style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <Clock size={20} color={colors.primary} />
        <AppText variant="title" style={styles.time}>
          {time}
        </AppText>
        <ChevronDown size={20} color={colors.secondaryText} />
      </ScalePressable>
      {isPicking && (
        <DateTimePrompt
          mode="time"
          title={t('form.time')}
          value={parseWallClockTime(value)}
          onConfirm={confirmTime}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  time: { flex: 1 },
});
