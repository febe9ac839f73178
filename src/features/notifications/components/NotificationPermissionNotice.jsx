import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { useNotificationPermission } from '../useNotificationPermission';

/** Explains denied notifications. With `offersOptIn` it also offers the first permission prompt. */
export function NotificationPermissionNotice({ offersOptIn = false }) {
  const { t } = useTranslation('reminders');
  const { system } = useDeviceAdapters();
  const { status, requestPermission } = useNotificationPermission();

  if (status === 'denied') {
    const action = { label: t('common:actions.openSettings'), onPress: system.openSettings };
    return <Notice icon={BellOff} tone="rhythm" message={t('permission.denied')} action={action} />;
  }
  if (status === 'undetermined' && offersOptIn) {
    const action = { label: t('permission.turnOn'), onPress: requestPermission };
    return (
      <Notice icon={BellRing} tone="primary" message={t('permission.optIn')} action={action} />
    );
  }
  return null;
}
