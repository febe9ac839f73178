import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  DATABASE_URL,
  LAUNCH_OPTIONS,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_URL,
} from './e2e/support/environment.mjs';

export default defineConfig({
  outputDir: 'build/test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: LAUNCH_OPTIONS, actionTimeout: 15_000 },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.mjs' },
    { name: 'screenshots', testDir: 'e2e/screens', testMatch: '*.screens.mjs', timeout: 300_000 },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.mjs', timeout: 600_000 },
  ],
  webServer: [
    {
      command: [
        'poetry run python -m dev.manage prepare_database --reset',
        `poetry run python -m dev.serve --port ${API_PORT}`,
      ].join(' && '),
      cwd: 'server',
      env: { DATABASE_URL, REDIS_URL: '' },
      url: `${SERVER_URL}/api/v1/health`,
      timeout: 180_000,
    },
    {
      command: `serve dev/build --single --no-compression --no-clipboard --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      env: { NO_UPDATE_CHECK: '1' },
      url: PREVIEW_URL,
    },
  ],
});
