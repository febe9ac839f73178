import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../session';
import { buildRepeatFields, useEntryWrites, useLogEntries } from '../entries';

/** Returns `getEntryActions(entry)`: the menu items that the viewer may use on that entry. */
export function useEntryActions() {
  const { t } = useTranslation('history');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const logEntries = useLogEntries();
  const { deleteEntryWithUndo, discardChanges } = useEntryWrites();

  return function getEntryActions(entry) {
    if (entry.userId !== user.id) return {};
    const edit = {
      icon: Pencil,
      title: t('common:actions.edit'),
      onPress: () => navigation.navigate('EditEntry', { entry }),
    };
    if (entry.syncStatus === 'failed') {
      return { edit, discard: { onPress: () => discardChanges(entry) } };
    }
    const repeat = {
      icon: Repeat,
      title: t('logAgain'),
      onPress: () => logEntries([buildRepeatFields(entry)]),
    };
    const remove = {
      icon: Trash,
      tone: 'error',
      title: t('common:actions.delete'),
      onPress: () => deleteEntryWithUndo(entry),
    };
    return { repeat, edit, remove };
  };
}
