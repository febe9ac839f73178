import { useApiClient, useApiMutation, useApiQuery } from '../../api';
import {
  AuthLoginCreateResponse,
  AuthNonceCreateResponse,
  AuthProvidersRetrieveResponse,
} from '../../api/generated/schemas';
import { useDeviceAdapters } from '../../device';
import { useCurrentUser, useCurrentUserMutation, useSession } from '../../session';

/** Returns `signIn(data)`, which posts to `url` and opens the session in the response. */
export function useSignIn(url) {
  const { sendRequest } = useApiClient();
  const { signIn } = useSession();
  return async (data) =>
    signIn(await sendRequest({ method: 'post', url, data, schema: AuthLoginCreateResponse }));
}

export function useSignOutOtherDevices() {
  return useApiMutation({ buildRequest: () => ({ method: 'post', url: '/auth/logout-others' }) });
}

export function useRequestResetCode(options) {
  return useApiMutation({
    ...options,
    buildRequest: (data) => ({ method: 'post', url: '/auth/reset-code', data }),
  });
}

export function useChangePassword() {
  return useCurrentUserMutation({
    buildRequest: (data) => ({ method: 'post', url: '/me/password', data }),
    showsErrors: false,
  });
}

/** This device's OAuth clients: of every provider when signed out, else of the user's own. */
export function useProviderClients() {
  const { platformSignIn } = useDeviceAdapters();
  return useApiQuery({
    url: useCurrentUser() ? '/me/providers' : '/auth/providers',
    schema: AuthProvidersRetrieveResponse,
    select: ({ results }) => results.filter(({ platform }) => platform === platformSignIn.platform),
  });
}

/** The returned function resolves to `{ provider, idToken }`, or to null when the user cancels. */
export function useRequestProviderProof() {
  const { sendRequest } = useApiClient();
  const { platformSignIn } = useDeviceAdapters();
  return async ({ provider, clientId }) => {
    const { nonce } = await sendRequest({
      method: 'post',
      url: '/auth/nonce',
      schema: AuthNonceCreateResponse,
    });
    const idToken = await platformSignIn.requestIdToken({ provider, clientId, nonce });
    return idToken ? { provider, idToken } : null;
  };
}
