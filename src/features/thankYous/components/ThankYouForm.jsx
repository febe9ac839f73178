import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { ThankYousCreateBody, thankYousCreateBodyTextMax } from '../../../api/generated/schemas';
import { Button, TextField, useIsKeyboardVisible } from '../../../components';
import { useSchemaForm, validateValues } from '../../../forms';
import { usePromptEntries } from '../usePromptEntries';
import { useThankYouDraftKey, useThankYouWrites } from '../useThankYouWrites';
import { EntryPrompts } from './EntryPrompts';

const TEXT_SCHEMA = ThankYousCreateBody.pick({ text: true });

export function ThankYouForm({ onSent }) {
  const { t } = useTranslation('thankYous');
  const { sendThankYou } = useThankYouWrites();
  const promptEntries = usePromptEntries();
  const findEntry = (entryId) => promptEntries.find(({ id }) => id === entryId);

  const form = useSchemaForm({
    defaultValues: { text: '', entryId: null },
    draftKey: useThankYouDraftKey(),
    validate({ text, entryId }) {
      if (!text.trim() && !findEntry(entryId)) return { text: t('sheet.nothingToSend') };
      return validateValues(TEXT_SCHEMA, { text });
    },
    onSubmit({ text, entryId }) {
      sendThankYou({ text, entry: findEntry(entryId) });
      // The form stays mounted while the sheet closes, and a second tap must not send it again.
      form.resetForm();
      onSent();
    },
  });

  // On a small phone, only the note and the button fit above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  const selectedEntry = findEntry(form.values.entryId);

  return (
    <>
      {!isKeyboardVisible && (
        <EntryPrompts entries={promptEntries} {...form.getFieldProps('entryId')} />
      )}
      <TextField
        label={t('sheet.noteLabel')}
        hint={isKeyboardVisible && selectedEntry?.title}
        placeholder={t(selectedEntry ? 'sheet.entryNotePlaceholder' : 'sheet.notePlaceholder')}
        textVariant="note"
        multiline
        characterLimit={thankYousCreateBodyTextMax}
        {...form.getFieldProps('text')}
      />
      <Button icon={Heart} label={t('sheet.send')} onPress={form.submitForm} />
    </>
  );
}
