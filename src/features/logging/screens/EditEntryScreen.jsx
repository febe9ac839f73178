import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useCalendar, useCurrentMinute } from '../../../calendar';
import { AppText, Button, IconButton, ScreenLayout, useSnackbar } from '../../../components';
import { useSchemaForm } from '../../../forms';
import { formatDayAndTime } from '../../../i18n/formatters';
import { useEntryWrites } from '../../entries';
import { TaskEditor } from '../components/TaskEditor';
import { moveInstantToDate, validateDrafts } from '../drafts';

export function EditEntryScreen({ navigation, route }) {
  const { t } = useTranslation('logging');
  const { entry } = route.params;
  const { getDateOfInstant } = useCalendar();
  const { updateEntry, deleteEntryWithUndo } = useEntryWrites();
  const showSnackbar = useSnackbar();
  const time = formatDayAndTime(entry.doneAt, useCurrentMinute());
  const applyEdits = (edits) => ({ ...entry, date: entry.localDate, ...edits });

  function saveEdits({ edits }) {
    const { title, minutes, area, tag, isTitleHidden, date } = applyEdits(edits);
    const doneAt = edits.date
      ? moveInstantToDate({ instant: entry.doneAt, date, getDateOfInstant })
      : entry.doneAt;
    updateEntry(entry, { title: title.trim(), minutes, area, tag, isTitleHidden, doneAt });
    showSnackbar({ message: t('edit.saved') });
    navigation.goBack();
  }

  function deleteEntry() {
    deleteEntryWithUndo(entry);
    navigation.goBack();
  }

  const form = useSchemaForm({
    draftKey: `logging.edits.${entry.id}`,
    defaultValues: { edits: {} },
    validate: ({ edits }) => validateDrafts([applyEdits(edits)]),
    onSubmit: saveEdits,
  });
  const { edits } = form.values;

  return (
    <ScreenLayout
      title={t('edit.title')}
      hasGlow
      action={<IconButton icon={Trash} label={t('common:actions.delete')} onPress={deleteEntry} />}
      footer={<Button label={t('edit.save')} onPress={form.submitForm} />}
    >
      <AppText role="heading" variant="headline">
        {t('edit.heading')}
      </AppText>
      <AppText variant="detail" color="secondaryText">
        {t(`edit.sources.${entry.source}`, { time })}
      </AppText>
      <TaskEditor
        task={applyEdits(edits)}
        errors={form.fieldErrors[entry.id]}
        onChange={(changes) => form.setValue('edits', { ...edits, ...changes })}
      />
    </ScreenLayout>
  );
}
