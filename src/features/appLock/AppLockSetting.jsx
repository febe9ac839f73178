import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { IconTile, SwitchRow, useSnackbar } from '../../components';
import { useDeviceAdapters } from '../../device';
import { useIsAppLockEnabled } from './useAppLock';

export function AppLockSetting() {
  const { t } = useTranslation('appLock');
  const { biometrics } = useDeviceAdapters();
  const showSnackbar = useSnackbar();
  const [isEnabled, setIsEnabled] = useIsAppLockEnabled();

  async function changeSetting(value) {
    if (await biometrics.hasScreenLock()) {
      if (await biometrics.authenticateOwner(t('setting.prompt'))) setIsEnabled(value);
    } else {
      setIsEnabled(false);
      if (value) showSnackbar({ message: t('setting.needsScreenLock'), isError: true });
    }
  }

  return (
    <SwitchRow
      leading={<IconTile icon={Lock} tone="care" />}
      title={t('setting.title')}
      subtitle={t('setting.hint')}
      value={isEnabled}
      onChange={changeSetting}
    />
  );
}
