import { onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeServer } from '../dev/fakeServer';
import { App } from '../src/App';
import { CREDENTIALS_KEY } from '../src/session/createSessionManager';
import { createFakeAdapters } from './fakes';
import { buildPairedUser } from './records';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `evenkeel:/${path}`,
}));

// Fake timers let `findBy` queries skip debounces and animations, and end with the test.
beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});
afterEach(() => jest.clearAllTimers());

export function setIsOnline(isOnline) {
  return act(async () => onlineManager.setOnline(isOnline));
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app at the deep link `path`, signed in as `user` (null for signed out). */
export async function renderApp({
  path = '',
  user = buildPairedUser(),
  server = createFakeServer(),
  adapters = createFakeAdapters(),
} = {}) {
  if (user) {
    const credentials = JSON.stringify({ token: 'test-token', userId: user.id });
    await adapters.secureStorage.setItem(CREDENTIALS_KEY, credentials);
    server.setHandler('get', '/me', () => ({ data: user }));
  }
  Linking.getInitialURL.mockResolvedValue(`evenkeel://${path}`);
  render(
    <App
      serverUrl="https://evenkeel.test"
      deviceAdapters={{ ...adapters, network: server.network }}
    />,
  );
  // Local state, then the user, then the first screen's queries.
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await advanceTime(1);
  return { server, adapters };
}
