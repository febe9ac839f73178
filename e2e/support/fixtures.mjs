import { test as baseTest, expect } from '@playwright/test';
import { LAUNCH_OPTIONS, PREVIEW_URL, SERVER_URL, TIMEZONE } from './environment.mjs';
import { synthesizeSpeech } from './synthesizeSpeech.mjs';

const PHONE_CONTEXT_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: TIMEZONE,
  reducedMotion: 'reduce',
  permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
};

function initializePage({ serverUrl, credentials }) {
  window.EVENKEEL_SERVER_URL = serverUrl;
  // A reload after sign-out must stay signed out.
  if (credentials && !sessionStorage.getItem('isInitialized')) {
    sessionStorage.setItem('isInitialized', 'true');
    sessionStorage.setItem('evenkeel.credentials', JSON.stringify(credentials));
  }
}

export const test = baseTest.extend({
  /**
   * `openApp(account, { path, speech, ...contextOptions })` opens the app on a phone of its own.
   * `account` is null for a signed-out phone. `speech` is synthesized into the microphone.
   * An uncaught error in any page fails the test.
   */
  async openApp({ browser, playwright }, use, testInfo) {
    const openResources = [];
    const pageErrors = [];

    async function launchBrowserWithSpeech(speech) {
      const audioPath = testInfo.outputPath(`speech-${openResources.length}.wav`);
      synthesizeSpeech(speech, audioPath);
      const args = [
        ...LAUNCH_OPTIONS.args,
        `--use-file-for-fake-audio-capture=${audioPath}%noloop`,
      ];
      const speechBrowser = await playwright.chromium.launch({ ...LAUNCH_OPTIONS, args });
      openResources.push(speechBrowser);
      return speechBrowser;
    }

    await use(async (account, { path = '/', speech, beforeLoad, ...contextOptions } = {}) => {
      const phoneBrowser = speech === undefined ? browser : await launchBrowserWithSpeech(speech);
      const context = await phoneBrowser.newContext({
        ...PHONE_CONTEXT_OPTIONS,
        deviceScaleFactor: testInfo.project.name === 'screenshots' ? 2 : 1,
        ...contextOptions,
      });
      openResources.push(context);
      const credentials = account && { token: account.token, userId: account.user.id };
      await context.addInitScript(initializePage, { serverUrl: SERVER_URL, credentials });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack));
      // React logs an error that the error boundary catches.
      page.on('console', (message) => {
        if (/^\w*Error: /.test(message.text())) pageErrors.push(message.text());
      });
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    for (const resource of openResources.reverse()) await resource.close();
    expect(pageErrors).toEqual([]);
  },
});
