import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceDate, shiftDate, useCalendar } from '../../../calendar';
import { ChoiceGroup, DateTimePrompt } from '../../../components';
import { formatDayName } from '../../../i18n/formatters';

export function DayChoice({ date, onChange }) {
  const { t } = useTranslation('logging');
  const { todayDate } = useCalendar();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recentDates = [todayDate, shiftDate(todayDate, -1)];
  const isRecent = recentDates.includes(date);
  const pickerLabel = isRecent ? t('card.earlier') : formatDayName(date, todayDate);

  function confirmDate(pickedDate) {
    setIsPickerOpen(false);
    onChange(getDeviceDate(pickedDate));
  }

  return (
    <>
      <ChoiceGroup
        label={t('card.day')}
        isLabelHidden
        columnCount={3}
        options={[
          ...recentDates.map((value) => ({ value, label: formatDayName(value, todayDate) })),
          { value: 'earlier', label: pickerLabel, icon: isRecent ? CalendarDays : undefined },
        ]}
        value={isRecent ? date : 'earlier'}
        onChange={(value) => (value === 'earlier' ? setIsPickerOpen(true) : onChange(value))}
      />
      {isPickerOpen && (
        <DateTimePrompt
          mode="date"
          title={t('card.pickDay')}
          value={parseISO(date)}
          maximumDate={parseISO(todayDate)}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
