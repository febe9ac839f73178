// End-to-end tests set the global, because their server has its own port.
export const serverUrl = window.EVENKEEL_SERVER_URL ?? `http://${window.location.hostname}:8000`;
