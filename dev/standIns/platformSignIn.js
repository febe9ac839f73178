import Apple from 'lucide-react-native/icons/apple';
import { StyleSheet } from 'react-native';
import { AppText, ScalePressable } from '../../src/components';
import { serverUrl } from '../serverUrl';
import { createElement, showSystemDialog } from './showSystemDialog';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

function AppleButton({ isDark, cornerRadius, style, onPress }) {
  const [backgroundColor, color] = isDark ? ['white', 'black'] : ['black', 'white'];
  return (
    <ScalePressable
      onPress={onPress}
      style={[styles.button, { backgroundColor, borderRadius: cornerRadius }, style]}
    >
      <Apple size={20} color={color} fill={color} />
      <AppText variant="bodyStrong" style={{ color }}>
        Continue with Apple
      </AppText>
    </ScalePressable>
  );
}

/** Asks for an email address, for which the development server's local issuer signs a token. */
async function requestIdToken({ provider, nonce }) {
  const emailInput = createElement('input', {
    type: 'email',
    ariaLabel: 'Provider email',
    value: `${provider}-user@example.com`,
  });
  const selectedLabel = await showSystemDialog({
    title: `Sign in with ${PROVIDER_NAMES[provider]}`,
    content: ['The preview uses a local issuer. Any address works.', emailInput],
    buttonLabels: ['Allow', 'Deny'],
  });
  if (selectedLabel !== 'Allow') return null;

  const response = await fetch(`${serverUrl}/api/v1/dev/id-tokens`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ provider, nonce, email: emailInput.value }),
  });
  if (!response.ok) throw new Error(`The local issuer responded with status ${response.status}`);
  return (await response.json()).idToken;
}

export const platformSignIn = { AppleButton, platform: 'web', requestIdToken };

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
});
