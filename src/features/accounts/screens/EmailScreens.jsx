import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Sprout from 'lucide-react-native/icons/sprout';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AuthLoginCreateBody, AuthSignupCreateBody } from '../../../api/generated/schemas';
import { Button } from '../../../components';
import { PendingInviteNotice } from '../../couples';
import { useSignIn } from '../api';
import { EmailField, PasswordField } from '../components/credentialFields';
import { FormIntro } from '../components/FormIntro';
import { FormLayout } from '../components/FormLayout';
import { getDeviceTimezone } from '../deviceTimezone';
import { useEmailForm } from '../useEmailForm';

const MODES = {
  signUp: { schema: AuthSignupCreateBody, icon: Sprout, tone: 'care', otherRoute: 'SignIn' },
  signIn: { schema: AuthLoginCreateBody, icon: House, tone: 'partner', otherRoute: 'SignUp' },
};

function CredentialsForm({ mode, onSubmit, children }) {
  const { t } = useTranslation('accounts', { keyPrefix: mode });
  const navigation = useNavigation();
  const passwordRef = useRef(null);
  const { schema, icon, tone, otherRoute } = MODES[mode];
  const form = useEmailForm({ schema, defaultValues: { password: '' }, onSubmit });

  return (
    <FormLayout
      form={form}
      submitLabel={t('submit')}
      secondaryAction={{ label: t('switch'), onPress: () => navigation.navigate(otherRoute) }}
    >
      <FormIntro icon={icon} tone={tone} title={t('title')} message={t('message')} />
      <EmailField
        {...form.emailFieldProps}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        {...form.getFieldProps('password')}
        ref={passwordRef}
        isNew={mode === 'signUp'}
        onSubmitEditing={form.submitForm}
      />
      {children}
      <PendingInviteNotice />
    </FormLayout>
  );
}

export function SignUpScreen() {
  const signUp = useSignIn('/auth/signup');
  return (
    <CredentialsForm
      mode="signUp"
      onSubmit={(values) => signUp({ ...values, timezone: getDeviceTimezone() })}
    />
  );
}

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const signIn = useSignIn('/auth/login');
  return (
    <CredentialsForm mode="signIn" onSubmit={signIn}>
      <Button
        variant="text"
        size="small"
        label={t('signIn.forgotPassword')}
        onPress={() => navigation.navigate('RequestResetCode')}
        style={styles.forgotPassword}
      />
    </CredentialsForm>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end' },
});
