import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton } from '../../../components';
import { useDeleteCard } from '../api';

export function DeleteCardButton({ card }) {
  const { t } = useTranslation('surpriseCards');
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteCard({
    onSuccess: () => navigation.navigate('Connect', { tab: 'cards' }),
  });
  return (
    <>
      <IconButton icon={Trash} label={t('delete.label')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        isLoading={deletion.isPending}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => deletion.mutate(card, { onError: () => setIsConfirming(false) })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
