import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, ErrorText } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { radii, useAppTheme } from '../../../theme';
import { useRequestProviderProof } from '../api';
import { GoogleMark } from './GoogleMark';

function ProviderButton({ provider, isLoading, onPress }) {
  const { t } = useTranslation('accounts');
  const { colors, dark } = useAppTheme();
  const { AppleButton } = useDeviceAdapters().platformSignIn;

  if (provider === 'google') {
    return (
      <Button
        variant="surface"
        icon={GoogleMark}
        label={t('welcome.google')}
        isLoading={isLoading}
        onPress={onPress}
        style={[styles.googleButton, { borderColor: colors.border }]}
      />
    );
  }
  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t('common:states.loading')}
        color={colors.text}
        style={styles.appleButton}
      />
    );
  }
  return (
    <AppleButton
      isDark={dark}
      cornerRadius={radii.control}
      onPress={onPress}
      style={styles.appleButton}
    />
  );
}

/** A button for each of `clients`. An error of the async `onProof({ provider, idToken })` is shown. */
export function ProviderButtons({ clients, onProof }) {
  const requestProviderProof = useRequestProviderProof();
  const attempt = useMutation({
    async mutationFn(client) {
      const proof = await requestProviderProof(client);
      if (proof) await onProof(proof);
    },
  });

  return (
    <>
      {clients.map((client) => (
        <ProviderButton
          key={client.provider}
          provider={client.provider}
          isLoading={attempt.isPending && attempt.variables.provider === client.provider}
          onPress={() => !attempt.isPending && attempt.mutate(client)}
        />
      ))}
      <ErrorText message={attempt.error && getErrorMessage(attempt.error)} align="center" />
    </>
  );
}

const styles = StyleSheet.create({
  googleButton: { borderWidth: 1 },
  appleButton: { height: 54 },
});
