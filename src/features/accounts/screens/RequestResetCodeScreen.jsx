import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { AuthResetCodeCreateBody } from '../../../api/generated/schemas';
import { validateValues } from '../../../forms';
import { useRequestResetCode } from '../api';
import { EmailField } from '../components/credentialFields';
import { FormIntro } from '../components/FormIntro';
import { FormLayout } from '../components/FormLayout';
import { useEmailForm } from '../useEmailForm';

export function RequestResetCodeScreen({ navigation }) {
  const { t } = useTranslation('accounts', { keyPrefix: 'resetCode' });
  const requestResetCode = useRequestResetCode({ showsErrors: false });
  const openCodeEntry = () => navigation.navigate('NewPassword');
  const form = useEmailForm({
    schema: AuthResetCodeCreateBody,
    async onSubmit(values) {
      await requestResetCode.mutateAsync(values);
      openCodeEntry();
    },
  });
  const isEmailValid = !validateValues(AuthResetCodeCreateBody, form.values);

  return (
    <FormLayout
      form={form}
      submitLabel={t('submit')}
      secondaryAction={{ label: t('hasCode'), disabled: !isEmailValid, onPress: openCodeEntry }}
    >
      <FormIntro icon={KeyRound} tone="partner" title={t('title')} message={t('message')} />
      <EmailField
        {...form.emailFieldProps}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </FormLayout>
  );
}
