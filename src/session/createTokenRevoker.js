import { createApiClient } from '../api/createApiClient';

const QUEUED_TOKENS_KEY = 'evenkeel.tokensToRevoke';

/** Keeps the tokens of signed-out sessions until the server has ended them and their pushes. */
export function createTokenRevoker({ serverUrl, deviceAdapters: { network, secureStorage } }) {
  async function listQueuedTokens() {
    return JSON.parse(await secureStorage.getItem(QUEUED_TOKENS_KEY)) ?? [];
  }

  async function updateQueuedTokens(transform) {
    const tokens = transform(await listQueuedTokens());
    await secureStorage.setItem(QUEUED_TOKENS_KEY, JSON.stringify(tokens));
  }

  async function revokeToken(token) {
    const { sendRequest } = createApiClient({ serverUrl, httpAdapter: network.httpAdapter, token });
    await sendRequest({ method: 'post', url: '/auth/logout' }).catch((error) => {
      if (error.status !== 401) throw error;
    });
    await updateQueuedTokens((tokens) => tokens.filter((item) => item !== token));
  }

  return {
    queueToken: (token) => updateQueuedTokens((tokens) => [...tokens, token]),
    revokeQueuedTokens: async () => Promise.all((await listQueuedTokens()).map(revokeToken)),
  };
}
