import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const biometrics = {
  /** Whether the phone has a passcode, with or without biometrics. */
  hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Resolves to true once the phone's owner is confirmed by biometrics or passcode. */
  authenticateOwner: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
};
