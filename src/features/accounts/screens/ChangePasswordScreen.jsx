import KeyRound from 'lucide-react-native/icons/key-round';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MePasswordCreateBody } from '../../../api/generated/schemas';
import { useSnackbar } from '../../../components';
import { useSchemaForm } from '../../../forms';
import { useCurrentUser } from '../../../session';
import { useChangePassword } from '../api';
import { PasswordField } from '../components/credentialFields';
import { FormIntro } from '../components/FormIntro';
import { FormLayout } from '../components/FormLayout';
import { ReauthenticationSheet } from '../components/ReauthenticationSheet';

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const { hasPassword, email } = useCurrentUser();
  const showSnackbar = useSnackbar();
  const changePassword = useChangePassword();
  const newPasswordRef = useRef(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const textKey = hasPassword ? 'changePassword' : 'addPassword';

  async function savePassword(body) {
    await changePassword.mutateAsync(body);
    if (navigation.isFocused()) navigation.goBack();
    showSnackbar({ message: t('changePassword.saved') });
  }

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  const form = useSchemaForm({
    schema: MePasswordCreateBody,
    defaultValues: hasPassword ? { password: '', newPassword: '' } : { newPassword: '' },
    onSubmit: hasPassword ? savePassword : openSheet,
  });

  return (
    <FormLayout form={form} submitLabel={t('changePassword.submit')}>
      <FormIntro
        icon={KeyRound}
        tone="partner"
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`, { email })}
      />
      {hasPassword && (
        <PasswordField
          {...form.getFieldProps('password')}
          label={t('fields.currentPassword')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current.focus()}
        />
      )}
      <PasswordField
        {...form.getFieldProps('newPassword')}
        ref={newPasswordRef}
        isNew
        label={t('fields.newPassword')}
        onSubmitEditing={form.submitForm}
      />
      <ReauthenticationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('addPassword.confirmTitle')}
        message={t('addPassword.confirmMessage')}
        confirmLabel={t('changePassword.submit')}
        onConfirm={(proof) => savePassword({ ...form.values, ...proof })}
      />
    </FormLayout>
  );
}
