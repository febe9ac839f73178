import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { isFriday } from 'date-fns/isFriday';
import { nextSaturday } from 'date-fns/nextSaturday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Armchair from 'lucide-react-native/icons/armchair';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Timer from 'lucide-react-native/icons/timer';

const MORNING_HOUR = 9;
const WEEKEND_HOUR = 10;
const EVENING_HOUR = 19;

/** The `{ key, icon, time }` choices after `now`. A `dueAt` adds choices relative to it. */
export function listTimePresets(now, dueAt) {
  const today = startOfDay(now);
  return [
    dueAt && { key: 'atDueTime', icon: AlarmClock, date: new Date(dueAt) },
    dueAt && { key: 'beforeDueTime', icon: Hourglass, date: addHours(dueAt, -1) },
    { key: 'inOneHour', icon: Timer, date: addHours(startOfMinute(now), 1) },
    { key: 'thisEvening', icon: Sunset, date: setHours(today, EVENING_HOUR) },
    { key: 'tomorrow', icon: Sunrise, date: setHours(addDays(today, 1), MORNING_HOUR) },
    !isFriday(today) && {
      key: 'weekend',
      icon: Armchair,
      date: setHours(nextSaturday(today), WEEKEND_HOUR),
    },
  ]
    .filter((preset) => preset && preset.date > now)
    .map(({ date, ...preset }) => ({ ...preset, time: date.toISOString() }));
}
