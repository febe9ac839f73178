import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useCurrentMinute } from '../../../calendar';
import { Chip, HorizontalScroll, LabeledField } from '../../../components';
import { formatDayAndTime } from '../../../i18n/formatters';
import { useAppTheme } from '../../../theme';
import { getWallClockTime, QuietHoursNotice } from '../../notifications';
import { listTimePresets } from '../timePresets';
import { DayAndTimePrompt } from './DayAndTimePrompt';

/** One-tap reminder times for a new to-do, replaced by the chosen time once there is one. */
export function ReminderChips({ value, onChange, error }) {
  const { t } = useTranslation('todos');
  const { colors } = useAppTheme();
  const now = useCurrentMinute();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  if (value) {
    return (
      <LabeledField label={t('remindMe')} error={error}>
        <Chip
          isSelected
          icon={Bell}
          label={formatDayAndTime(value, now)}
          accessibilityHint={t('editor.remindAt.clear')}
          trailing={<X size={16} color={colors.primary} />}
          onPress={() => onChange(null)}
          style={styles.selectedChip}
        />
        <QuietHoursNotice time={getWallClockTime(value)} />
      </LabeledField>
    );
  }
  return (
    <LabeledField label={t('remindMe')}>
      <HorizontalScroll>
        {listTimePresets(now).map(({ key, icon, time }) => (
          <Chip key={key} icon={icon} label={t(`presets.${key}`)} onPress={() => onChange(time)} />
        ))}
        <Chip icon={CalendarClock} label={t('presets.custom')} onPress={openPicker} />
      </HorizontalScroll>
      {isPickerOpen && (
        <DayAndTimePrompt onConfirm={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  selectedChip: { alignSelf: 'flex-start' },
});
