import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekRange, shiftWeekKey, useCalendar } from '../calendar';
import { formatDayRange } from '../i18n/formatters';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function WeekStepper({ weekKey, onChange }) {
  const { t } = useTranslation();
  const { currentWeekKey } = useCalendar();
  const range = formatDayRange(getWeekRange(weekKey));
  const labelsByWeekKey = {
    [currentWeekKey]: t('weekStepper.current', { range }),
    [shiftWeekKey(currentWeekKey, -1)]: t('weekStepper.previous', { range }),
  };
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        color="secondaryText"
        label={t('weekStepper.showEarlier')}
        onPress={() => onChange(shiftWeekKey(weekKey, -1))}
      />
      <AppText
        variant="detailStrong"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {labelsByWeekKey[weekKey] ?? range}
      </AppText>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        color="secondaryText"
        label={t('weekStepper.showLater')}
        disabled={weekKey >= currentWeekKey}
        onPress={() => onChange(shiftWeekKey(weekKey, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  label: { flexShrink: 1, minWidth: 190 },
});
