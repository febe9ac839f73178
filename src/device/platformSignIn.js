import * as AppleAuthentication from 'expo-apple-authentication';
import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** The authorization code flow with PKCE, which needs no client secret. */
async function requestGoogleIdToken({ clientId, nonce }) {
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.error.code !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const extraParams = { code_verifier: request.codeVerifier };
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code: result.params.code, extraParams },
    GOOGLE_ENDPOINTS,
  );
  return idToken;
}

async function requestAppleIdToken({ nonce }) {
  const requestedScopes = [AppleAuthentication.AppleAuthenticationScope.EMAIL];
  try {
    const { identityToken } = await AppleAuthentication.signInAsync({ requestedScopes, nonce });
    return identityToken;
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** The system's own button, which meets Apple's branding rules. */
function AppleButton({ isDark, ...props }) {
  const { BLACK, WHITE } = AppleAuthentication.AppleAuthenticationButtonStyle;
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? WHITE : BLACK}
      {...props}
    />
  );
}

export const platformSignIn = {
  AppleButton,

  /** Selects this device's OAuth clients from those that the server lists. */
  platform: Platform.OS,

  /** Resolves to the provider's ID token for `nonce`, or to null when the user cancels. */
  requestIdToken: ({ provider, clientId, nonce }) =>
    provider === 'apple'
      ? requestAppleIdToken({ nonce })
      : requestGoogleIdToken({ clientId, nonce }),
};
