export function createFakeBiometrics() {
  return { hasScreenLock: jest.fn(async () => true), authenticateOwner: jest.fn(async () => true) };
}
