import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildErrorResponse, createFakeServer } from '../../../dev/fakeServer';
import { buildPairedUser, buildSoloUser } from '../../../tests/records';
import { advanceTime, renderApp, setIsOnline } from '../../../tests/renderApp';

async function pressControl(label) {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTime(1);
}

function createInviteServer(response = { data: { inviterName: 'Sam' } }) {
  const server = createFakeServer();
  server.setHandler('get', '/couples/invites/K7M2QP', () => response);
  return server;
}

function buildInviter(inviteExpiresAt) {
  const invite = {
    inviteCode: 'K7M2QP',
    inviteUrl: 'https://evenkeel.test/join/K7M2QP',
    inviteExpiresAt,
    pairedAt: null,
  };
  return buildSoloUser({ couple: { ...buildPairedUser().couple, ...invite } });
}

test('a declined invite link is not handled again after sign-out', async () => {
  await renderApp({ path: 'join/K7M2QP', user: buildSoloUser(), server: createInviteServer() });
  await pressControl('Not now');
  await pressControl('Profile and settings');
  await pressControl('Sign out');
  await screen.findByText('Continue with email');
  await advanceTime(100);
  expect(screen.queryByText(/K7M2QP/)).toBeNull();
});

test('an invite link reaches an app that is already open', async () => {
  Linking.addEventListener.mockClear();
  await renderApp({ user: buildSoloUser(), server: createInviteServer() });
  const listeners = Linking.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () =>
    listeners.forEach((listener) => listener({ url: 'evenkeel://join/K7M2QP' })),
  );
  expect(await screen.findByLabelText('Join Sam')).toBeOnTheScreen();
});

test('an expired invite link says what to do next', async () => {
  const server = createInviteServer(buildErrorResponse(410, 'invite_expired'));
  await renderApp({ path: 'join/K7M2QP', user: buildSoloUser(), server });
  expect(await screen.findByText(/Ask your partner for a new one/)).toBeOnTheScreen();
});

test('the shared invite contains the link', async () => {
  const { adapters } = await renderApp({
    path: 'pair',
    user: buildInviter('2999-01-01T00:00:00Z'),
  });
  await pressControl('Share invite');
  expect(adapters.sharing.shareText.mock.lastCall[0]).toContain(
    'https://evenkeel.test/join/K7M2QP',
  );
});

test('the inviter is offered a new code after expiry', async () => {
  await renderApp({ path: 'pair', user: buildInviter('2020-01-01T00:00:00Z') });
  expect(await screen.findByLabelText('Get a new code')).toBeOnTheScreen();
});

test('an inviter outside the Pair screen is told of the join', async () => {
  const { server } = await renderApp({ path: 'settings', user: buildSoloUser() });
  server.setHandler('get', '/me', () => ({ data: buildPairedUser() }));
  server.publishEvent('me');
  expect(await screen.findByText(/You and Sam are paired/)).toBeOnTheScreen();
});

test('the device’s time zone replaces the user’s stored one', async () => {
  const user = buildPairedUser({ timezone: 'Europe/Lisbon' });
  const { server } = await renderApp({ path: 'settings', user });
  expect(server.listRequests('patch', '/me').map(({ body }) => body)).toEqual([
    { timezone: 'UTC' },
  ]);
});

test('sign-out works without a response from the server', async () => {
  const { server } = await renderApp({ path: 'settings' });
  server.setHandler('post', '/auth/logout', () => new Promise(() => {}));
  await pressControl('Sign out');
  expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
});

test('an offline sign-out reaches the server on reconnect', async () => {
  const { server } = await renderApp({ path: 'settings' });
  server.setHandler('post', '/auth/logout', () => ({ status: 204 }));
  await setIsOnline(false);
  await pressControl('Sign out');
  await screen.findByText('Continue with email');
  expect(server.listRequests('post', '/auth/logout')).toEqual([]);

  await setIsOnline(true);
  await advanceTime(100);

  expect(server.listRequests('post', '/auth/logout')).toHaveLength(1);
});

test('an email typed on Sign in is there on returning to Sign up', async () => {
  await renderApp({ user: null });
  await pressControl('Continue with email');
  await pressControl('I already have an account');
  fireEvent.changeText(screen.getByLabelText('Email'), 'alex@example.com');

  await pressControl('I’m new here');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example.com');
});

test('sign-out warns about an entry that has not synced', async () => {
  await renderApp();
  await setIsOnline(false);
  const field = await screen.findByLabelText('What you did');
  fireEvent.changeText(field, 'washed the dishes');
  fireEvent(field, 'submitEditing');
  await pressControl('Profile and settings');
  await pressControl('Sign out');
  expect(await screen.findByText(/1 item is only on this phone/)).toBeOnTheScreen();
});

test('canceling a provider sign-in sends no token', async () => {
  const server = createFakeServer();
  const results = ['ios', 'android'].map((platform) => ({
    provider: 'google',
    platform,
    clientId: platform,
  }));
  server.setHandler('get', '/auth/providers', () => ({ data: { results } }));
  server.setHandler('post', '/auth/nonce', () => ({ data: { nonce: 'nonce' } }));
  const { adapters } = await renderApp({ user: null, server });
  adapters.platformSignIn.requestIdToken.mockResolvedValue(null);
  await pressControl('Continue with Google');
  expect(adapters.platformSignIn.requestIdToken).toHaveBeenCalledTimes(1);
  expect(server.listRequests('post', '/auth/platform')).toEqual([]);
});
