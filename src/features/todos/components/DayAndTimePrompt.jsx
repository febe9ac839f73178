import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../../calendar';
import { DateTimePrompt } from '../../../components';

/** Asks for a day and then a time, since Android has no combined picker. Times are ISO strings. */
export function DayAndTimePrompt({ value, onConfirm, onClose }) {
  const { t } = useTranslation('todos');
  const now = useCurrentMinute();
  const [day, setDay] = useState(null);
  const mode = day ? 'time' : 'date';
  const initialDate = value ? max([value, now]) : addHours(startOfHour(now), 1);

  function confirmTime(time) {
    const clock = { hours: time.getHours(), minutes: time.getMinutes() };
    onClose();
    onConfirm(set(startOfDay(day), clock).toISOString());
  }

  return (
    <DateTimePrompt
      mode={mode}
      title={t(`picker.${mode}`)}
      value={day ?? initialDate}
      minimumDate={startOfDay(now)}
      onConfirm={day ? confirmTime : setDay}
      onDismiss={onClose}
    />
  );
}
