import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, useSnackbar } from '../../../components';
import { useHideArchive } from '../api';

export function HideArchiveButton({ archiveId }) {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const hideArchive = useHideArchive({
    archiveId,
    onSuccess() {
      navigation.goBack();
      showSnackbar({ message: t('archive.hide.done') });
    },
  });
  return (
    <>
      <Button
        variant="text"
        label={t('archive.hide.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('archive.hide.title')}
        message={t('archive.hide.message')}
        confirmLabel={t('archive.hide.confirm')}
        cancelLabel={t('archive.hide.cancel')}
        isLoading={hideArchive.isPending}
        onConfirm={hideArchive.mutate}
      />
    </>
  );
}
