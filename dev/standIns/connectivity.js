/**
 * A computer without a network reports being offline, yet it loaded this page and so also reaches
 * the local server.
 */
export function treatLoopbackAsOnline() {
  if (!navigator.onLine) Object.defineProperty(navigator, 'onLine', { value: true });
}
