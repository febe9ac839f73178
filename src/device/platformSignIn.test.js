import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { platformSignIn } from './platformSignIn';

jest.mock('expo-application', () => ({ applicationId: 'app.evenkeel' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'google-token' })),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
  digestStringAsync: async (_algorithm, text, { encoding }) =>
    require('node:crypto').createHash('sha256').update(text).digest(encoding),
}));

function requestIdToken(provider) {
  return platformSignIn.requestIdToken({ provider, clientId: 'client', nonce: 'server:nonce' });
}

function getAuthorizationParameter(name) {
  return new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get(name);
}

function mockRedirect(query) {
  openAuthSessionAsync.mockImplementation(async (_url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?state=${getAuthorizationParameter('state')}&${query}`,
  }));
}

describe('Google', () => {
  beforeEach(() => mockRedirect('code=granted'));

  test('the authorization code is exchanged for the ID token', async () => {
    expect(await requestIdToken('google')).toBe('google-token');
    expect(exchangeCodeAsync.mock.lastCall[0].code).toBe('granted');
  });

  test('the authorization request carries the nonce', async () => {
    await requestIdToken('google');
    expect(getAuthorizationParameter('nonce')).toBe('server:nonce');
  });

  test('the exchange sends the verifier of the PKCE challenge', async () => {
    await requestIdToken('google');
    const verifier = exchangeCodeAsync.mock.lastCall[0].extraParams.code_verifier;
    const expectedChallenge = createHash('sha256').update(verifier).digest('base64url');
    expect(getAuthorizationParameter('code_challenge')).toBe(expectedChallenge);
  });

  test('closing the browser gives null', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
    expect(await requestIdToken('google')).toBeNull();
  });

  test('declining consent gives null', async () => {
    mockRedirect('error=access_denied');
    expect(await requestIdToken('google')).toBeNull();
  });

  test('another error rejects', async () => {
    mockRedirect('error=invalid_scope');
    await expect(requestIdToken('google')).rejects.toMatchObject({ code: 'invalid_scope' });
  });
});

describe('Apple', () => {
  test('the identity token is requested with the nonce', async () => {
    signInAsync.mockImplementation(async ({ nonce }) => ({ identityToken: `token for ${nonce}` }));
    expect(await requestIdToken('apple')).toBe('token for server:nonce');
  });

  test('canceling gives null', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    expect(await requestIdToken('apple')).toBeNull();
  });
});
