import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { AuthResetPasswordCreateBody } from '../../../api/generated/schemas';
import { TextField, useSnackbar } from '../../../components';
import { useRequestResetCode, useSignIn } from '../api';
import { PasswordField } from '../components/credentialFields';
import { FormIntro } from '../components/FormIntro';
import { FormLayout } from '../components/FormLayout';
import { useEmailForm } from '../useEmailForm';

export function NewPasswordScreen() {
  const { t } = useTranslation('accounts');
  const showSnackbar = useSnackbar();
  const requestResetCode = useRequestResetCode({
    onSuccess: () => showSnackbar({ message: t('newPassword.resent') }),
  });
  const form = useEmailForm({
    schema: AuthResetPasswordCreateBody,
    defaultValues: { code: '', newPassword: '' },
    onSubmit: useSignIn('/auth/reset-password'),
  });
  const email = form.values.email.trim();

  return (
    <FormLayout
      form={form}
      submitLabel={t('newPassword.submit')}
      secondaryAction={{
        label: t('newPassword.resend'),
        isLoading: requestResetCode.isPending,
        onPress: () => requestResetCode.mutate({ email }),
      }}
    >
      <FormIntro
        icon={MailCheck}
        tone="care"
        title={t('newPassword.title')}
        message={t('newPassword.message', { email })}
      />
      <TextField
        {...form.getFieldProps('code')}
        label={t('newPassword.code')}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        {...form.getFieldProps('newPassword')}
        isNew
        label={t('fields.newPassword')}
        onSubmitEditing={form.submitForm}
      />
    </FormLayout>
  );
}
