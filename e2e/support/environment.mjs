import { execFileSync } from 'node:child_process';

export const API_PORT = process.env.E2E_API_PORT ?? '8100';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8101';
export const SERVER_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** A separate database on the development PostgreSQL server, because every run resets it. */
function deriveDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///evenkeel');
  url.pathname += '_e2e';
  return url.href;
}

export const DATABASE_URL = process.env.E2E_DATABASE_URL ?? deriveDatabaseUrl();

/** A zone in which it is now past noon, so that no test meets midnight or quiet hours. */
function findAfternoonTimezone() {
  const hoursBehindUtc = new Date().getUTCHours() - 13;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export const TIMEZONE = findAfternoonTimezone();

export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: [
    '--use-fake-device-for-media-stream',
    '--disable-gpu',
    '--disable-quic',
    // Without this, each browser context spends over a second rendering an unseen address bar.
    '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,PreloadTopChromeWebUI',
  ],
};
