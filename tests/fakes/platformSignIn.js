import { Platform, Pressable } from 'react-native';

export function createFakePlatformSignIn() {
  return {
    AppleButton: ({ onPress }) => <Pressable aria-label="Continue with Apple" onPress={onPress} />,
    platform: Platform.OS,
    requestIdToken: jest.fn(async ({ provider, nonce }) => `${provider} token for ${nonce}`),
  };
}
