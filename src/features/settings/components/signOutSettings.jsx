import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, useSnackbar } from '../../../components';
import { useUnsyncedRecordCount } from '../../../offline';
import { useSession } from '../../../session';
import { useSignOutOtherDevices } from '../../accounts';
import { usePendingRecordings } from '../../logging';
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

/** Signs out at once, unless writes or recordings have not reached the server. */
export function SignOutButton({ style }) {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const { signOutAndRevoke } = useSession();
  const unsyncedCount = useUnsyncedRecordCount() + usePendingRecordings().recordings.length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="tonal"
        icon={LogOut}
        label={t('label')}
        onPress={unsyncedCount > 0 ? () => setIsSheetOpen(true) : signOutAndRevoke}
        style={style}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('confirmTitle')}
        message={t('unsynced', { count: unsyncedCount })}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        onConfirm={signOutAndRevoke}
      />
    </>
  );
}
