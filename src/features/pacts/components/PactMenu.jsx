import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, MenuSheet, useSnackbar } from '../../../components';
import { usePartnerName } from '../../../session';
import { usePactMutation } from '../api';

export function PactMenu({ pact, ...sheetProps }) {
  const { t } = useTranslation('pacts');
  const navigation = useNavigation();
  const partnerName = usePartnerName();
  const showSnackbar = useSnackbar();
  const { mutate } = usePactMutation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const url = `/pacts/${pact.id}`;
  const getText = (key) => t(`actions.${key}`, { name: partnerName, title: pact.title });

  function sendRequest(request, messageKey) {
    mutate({ ...request, onSuccess: () => showSnackbar({ message: getText(messageKey) }) });
  }

  function deletePact() {
    setIsConfirmingDelete(false);
    sendRequest({ method: 'delete', url }, 'deleted');
  }

  const edit = {
    icon: Pencil,
    title: t('common:actions.edit'),
    subtitle: getText('editHint'),
    onPress: () => navigation.navigate('EditPact', { pactId: pact.id }),
  };
  const pause = {
    icon: Pause,
    title: getText('pause'),
    subtitle: getText('pauseHint'),
    onPress: () => sendRequest({ url: `${url}/pause` }, 'paused'),
  };
  const resume = {
    icon: Play,
    title: getText(pact.status === 'paused' ? 'resume' : 'proposeAgain'),
    subtitle: getText('resumeHint'),
    onPress: () => sendRequest({ url: `${url}/resume` }, 'sent'),
  };
  const withdraw = {
    icon: Undo2,
    title: getText('withdraw'),
    subtitle: getText('withdrawHint'),
    onPress: () =>
      sendRequest({ url: `${url}/decline`, data: { revision: pact.revision } }, 'withdrawn'),
  };
  const remove = {
    icon: Trash,
    tone: 'error',
    title: t('common:actions.delete'),
    onPress: () => setIsConfirmingDelete(true),
  };
  const itemsByStatus = {
    proposed: pact.agreedOn ? [edit, withdraw, remove] : [edit, remove],
    active: [edit, pause, remove],
    paused: [resume, edit, remove],
    declined: [edit, resume, remove],
  };

  return (
    <>
      <MenuSheet title={pact.title} items={itemsByStatus[pact.status]} {...sheetProps} />
      <ConfirmSheet
        isOpen={isConfirmingDelete}
        title={getText('deleteTitle')}
        message={getText('deleteMessage')}
        confirmLabel={getText('deleteConfirm')}
        onConfirm={deletePact}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
