import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '../../../components';
import { useUnsyncedRecordCount } from '../../../offline';
import { useSession } from '../../../session';
import { usePendingRecordings } from '../../logging';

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
