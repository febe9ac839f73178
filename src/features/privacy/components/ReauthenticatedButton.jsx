import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useIsOnline } from '../../../offline';
import { ReauthenticationSheet } from '../../accounts';

/** Asks the user to prove who they are, then awaits `onConfirm(proof)`. Its strings are at `textKey`. */
export function ReauthenticatedButton({ textKey, icon, isDestructive = false, onConfirm }) {
  const { t } = useTranslation('privacy', { keyPrefix: textKey });
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmAndClose(proof) {
    await onConfirm(proof);
    setIsOpen(false);
  }

  return (
    <>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        icon={icon}
        label={t('action')}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      <ReauthenticationSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('confirm.title')}
        message={t('confirm.message')}
        confirmLabel={t('confirm.action')}
        isDestructive={isDestructive}
        onConfirm={confirmAndClose}
      />
    </>
  );
}
