import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import {
  FeelingsReplyUpdateBody,
  feelingsReplyUpdateBodyTextMax,
} from '../../../api/generated/schemas';
import { Button, ErrorText, TextField } from '../../../components';
import { useSchemaForm } from '../../../forms';
import { useReplyMutation } from '../api';

export function ReplyForm({ feeling, onSent }) {
  const { t } = useTranslation('feelings');
  const { mutateAsync } = useReplyMutation(feeling, { showsErrors: false });
  const form = useSchemaForm({
    schema: FeelingsReplyUpdateBody,
    defaultValues: { text: feeling.reply?.text ?? '' },
    draftKey: `feelings.replyDraft.${feeling.id}`,
    async onSubmit(values) {
      await mutateAsync(values);
      onSent();
    },
  });

  return (
    <>
      <TextField
        label={t('reply.label')}
        placeholder={t('reply.placeholder')}
        textVariant="note"
        multiline
        autoFocus
        characterLimit={feelingsReplyUpdateBodyTextMax}
        {...form.getFieldProps('text')}
      />
      <ErrorText message={form.errorMessage} />
      <Button
        icon={Send}
        label={t('reply.send')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
