import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ConfirmSheet, IconButton, useSnackbar } from '../../../components';
import { useDeleteStory, useSetVisibility, useShareStory } from '../api';

export function SharingButtons({ story }) {
  const { t } = useTranslation('stories');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const setVisibility = useSetVisibility(story);
  const share = useShareStory(story);

  function closeAsPrivate() {
    showSnackbar({ message: t('keptPrivate') });
    navigation.goBack();
  }

  function keepPrivate() {
    if (story.visibility === 'private') closeAsPrivate();
    else setVisibility.mutate({ visibility: 'private' }, { onSuccess: closeAsPrivate });
  }

  return (
    <ButtonRow>
      <Button
        variant="tonal"
        label={t('keepPrivate')}
        isLoading={setVisibility.isPending}
        onPress={keepPrivate}
      />
      <Button icon={Share} label={t('share')} isLoading={share.isPending} onPress={share.mutate} />
    </ButtonRow>
  );
}

export function DeleteStoryButton({ story }) {
  const { t } = useTranslation('stories');
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteStory(story, () => navigation.isFocused() && navigation.goBack());
  return (
    <>
      <IconButton icon={Trash} label={t('delete.label')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        isLoading={deletion.isPending}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
