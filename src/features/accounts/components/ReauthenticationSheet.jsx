import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { AuthLoginCreateBody } from '../../../api/generated/schemas';
import { AppText, Button, LabeledField, Notice, QueryStateView, Sheet } from '../../../components';
import { useSchemaForm } from '../../../forms';
import { useCurrentUser } from '../../../session';
import { useProviderClients } from '../api';
import { PasswordField } from './credentialFields';
import { ProviderButtons } from './ProviderButtons';

const PASSWORD_SCHEMA = AuthLoginCreateBody.pick({ password: true });

function PasswordProof({ confirmLabel, isDestructive, onConfirm }) {
  const { t } = useTranslation('accounts');
  const form = useSchemaForm({
    schema: PASSWORD_SCHEMA,
    defaultValues: { password: '' },
    onSubmit: onConfirm,
  });
  return (
    <>
      <PasswordField
        {...form.getFieldProps('password')}
        hint={t('reauthentication.passwordHint')}
        error={form.fieldErrors.password ?? form.errorMessage}
        onSubmitEditing={form.submitForm}
      />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

function ProviderProof({ confirmLabel, onConfirm }) {
  const { t } = useTranslation('accounts');
  return (
    <QueryStateView query={useProviderClients()}>
      {(clients) =>
        clients.length === 0 ? (
          <Notice icon={Info} message={t('reauthentication.noProvider')} />
        ) : (
          <LabeledField label={t('reauthentication.providerLabel', { action: confirmLabel })}>
            <ProviderButtons clients={clients} onProof={onConfirm} />
          </LabeledField>
        )
      }
    </QueryStateView>
  );
}

/**
 * Asks for the password, or a provider sign-in if the user has none. The async `onConfirm(proof)`
 * receives `{ password }` or `{ provider, idToken }`, and an ApiError that it throws is displayed.
 */
export function ReauthenticationSheet({ isOpen, onClose, title, message, ...proofProps }) {
  const Proof = useCurrentUser().hasPassword ? PasswordProof : ProviderProof;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <AppText color="secondaryText">{message}</AppText>
      <Proof {...proofProps} />
    </Sheet>
  );
}
