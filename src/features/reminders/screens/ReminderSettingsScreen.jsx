import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import {
  Card,
  IconTile,
  ListRow,
  OfflineNotice,
  ScreenLayout,
  SwitchRow,
} from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { useCurrentUser, useUpdateCurrentUser } from '../../../session';
import {
  formatWallClockTime,
  NotificationPermissionNotice,
  useNotificationPermission,
} from '../../notifications';
import { QuietHoursCard } from '../components/QuietHoursCard';
import { ToneCard } from '../components/ToneCard';
import { EVENING_REMINDER_TIME } from '../listReminders';

export function ReminderSettingsScreen() {
  const { t } = useTranslation('reminders');
  const { openExactAlarmSettings } = useDeviceAdapters().notifications;
  const { requestPermission } = useNotificationPermission();
  const { mutate: saveSettings, isPending, variables } = useUpdateCurrentUser();
  const settings = { ...useCurrentUser(), ...(isPending && variables) };

  function changeEveningReminder(eveningReminderEnabled) {
    saveSettings({ eveningReminderEnabled });
    if (eveningReminderEnabled) requestPermission();
  }

  return (
    <ScreenLayout title={t('title')}>
      <OfflineNotice message={t('offline')} />
      <NotificationPermissionNotice offersOptIn />
      <QuietHoursCard settings={settings} onChange={saveSettings} />
      <ToneCard
        reminderTone={settings.reminderTone}
        onChange={(reminderTone) => saveSettings({ reminderTone })}
      />
      <Card isList>
        <SwitchRow
          leading={<IconTile icon={Sunset} tone="presence" />}
          title={t('evening.title')}
          subtitle={t('evening.subtitle', { time: formatWallClockTime(EVENING_REMINDER_TIME) })}
          value={settings.eveningReminderEnabled}
          onChange={changeEveningReminder}
        />
        {openExactAlarmSettings && (
          <ListRow
            leading={<IconTile icon={AlarmClock} tone="rhythm" />}
            title={t('exactAlarms.title')}
            subtitle={t('exactAlarms.subtitle')}
            hasChevron
            onPress={openExactAlarmSettings}
          />
        )}
      </Card>
    </ScreenLayout>
  );
}
