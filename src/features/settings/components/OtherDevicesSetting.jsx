import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, useSnackbar } from '../../../components';
import { useSignOutOtherDevices } from '../../accounts';
import { SettingsRow } from './SettingsGroup';

export function OtherDevicesSetting() {
  const { t } = useTranslation('settings', { keyPrefix: 'otherDevices' });
  const showSnackbar = useSnackbar();
  const signOutOtherDevices = useSignOutOtherDevices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function endOtherSessions() {
    signOutOtherDevices.mutate(undefined, {
      onSuccess: () => showSnackbar({ message: t('done') }),
      onSettled: closeSheet,
    });
  }

  return (
    <>
      <SettingsRow
        icon={MonitorSmartphone}
        tone="rhythm"
        title={t('title')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('confirmTitle')}
        message={t('message')}
        confirmLabel={t('confirm')}
        isDestructive={false}
        isLoading={signOutOtherDevices.isPending}
        onConfirm={endOtherSessions}
      />
    </>
  );
}
