const DEVELOPMENT_SERVER_PORT = 8000;

/**
 * Returns the server's origin. A development build without `configuredUrl` uses the computer that
 * serves its bundle (`bundlerHost`, as host:port). A release build accepts only HTTPS.
 */
export function resolveServerUrl({ configuredUrl, bundlerHost, isDevelopmentBuild }) {
  if (isDevelopmentBuild && !configuredUrl) {
    return `http://${bundlerHost.replace(/:\d+$/, '')}:${DEVELOPMENT_SERVER_PORT}`;
  }
  if (!isDevelopmentBuild && !configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https://, got "${configuredUrl}"`);
  }
  return configuredUrl.replace(/\/+$/, '');
}
