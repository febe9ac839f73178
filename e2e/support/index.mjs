export { expect } from '@playwright/test';
export * from './api.mjs';
export { captureScreen } from './captureScreen.mjs';
export { SERVER_URL, TIMEZONE } from './environment.mjs';
export { test } from './fixtures.mjs';
export * from './page.mjs';
