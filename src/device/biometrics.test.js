import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  [0, false],
  [1, true],
])('security level %i gives hasScreenLock %s', async (securityLevel, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(securityLevel);
  await expect(biometrics.hasScreenLock()).resolves.toBe(expectedResult);
});

test('a cancelled prompt does not authenticate', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  await expect(biometrics.authenticateOwner('Unlock')).resolves.toBe(false);
});
