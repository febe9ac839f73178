import { createStore } from 'zustand';
import { buildQueryKey } from '../api/useApiQuery';
import { createTokenRevoker } from './createTokenRevoker';
import { createAnonymousSession, openUserSession } from './openSession';

export const CREDENTIALS_KEY = 'evenkeel.credentials';

// Android can mount the app again without restarting JavaScript. The earlier session must then end,
// or its write queue would overwrite the new one's stored operations.
let previousStore = null;

/** Restores the stored session without a request. `store` holds the current `{ session }`. */
export async function createSessionManager({ serverUrl, deviceAdapters, onWriteError }) {
  const { secureStorage, notifications } = deviceAdapters;
  const { queueToken, revokeQueuedTokens } = createTokenRevoker({ serverUrl, deviceAdapters });
  previousStore?.getState().session.releaseResources?.();

  function openSession(credentials) {
    if (!credentials) return createAnonymousSession({ serverUrl, deviceAdapters });
    // A late 401 for an earlier token must not end the current session.
    const onUnauthorized = () => store.getState().session.token === credentials.token && signOut();
    return openUserSession({
      credentials,
      serverUrl,
      deviceAdapters,
      onUnauthorized,
      onWriteError,
    });
  }

  /** Takes the response of a sign-up or sign-in request. */
  async function signIn({ token, user }) {
    const credentials = { token, userId: user.id };
    await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    const session = await openSession(credentials);
    session.queryClient.setQueryData(buildQueryKey('/me'), user);
    store.setState({ session });
  }

  /** Ends the session on this device. Unsent writes and drafts wait for the user's next sign-in. */
  async function signOut() {
    const { session } = store.getState();
    if (!session.userId) return;
    store.setState({ session: openSession(null) });
    session.releaseResources();
    await Promise.all([
      secureStorage.deleteItem(CREDENTIALS_KEY),
      notifications.clearAllNotifications(),
      session.eraseReadCache(),
    ]);
  }

  /** Signs out at once. The server's session ends with the next `revokeQueuedTokens`. */
  function signOutAndRevoke() {
    return queueToken(store.getState().session.token).finally(signOut);
  }

  const storedCredentials = JSON.parse(await secureStorage.getItem(CREDENTIALS_KEY));
  const initialSession = await openSession(storedCredentials);
  const store = createStore(() => ({ session: initialSession }));
  previousStore = store;

  return { store, signIn, signOut, signOutAndRevoke, revokeQueuedTokens };
}
