import { completeProfile, createInvite, signUpByEmail } from '../support/accounts.mjs';
import {
  callApi,
  captureScreen,
  createSoloAccount,
  expect,
  findButton,
  findField,
  findText,
  test,
} from '../support/index.mjs';

test('inviting', async ({ openApp }) => {
  const page = await openApp(null);
  await signUpByEmail(page);
  await page.getByRole('checkbox', { name: 'Coffee' }).click();
  await captureScreen(page, 'onboarding-profile');
  await completeProfile(page, 'Alex');
  await expect(findText(page, 'Better with two')).toBeVisible();
  await captureScreen(page, 'onboarding-pair');
  const code = await createInvite(page);
  await captureScreen(page, 'onboarding-invite');

  // Timers of several seconds are dropped, so that the celebration stays for every variant.
  await page.evaluate(() => {
    const { setTimeout: startTimer } = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs > 5000 ? 0 : startTimer(callback, delayMs, ...args);
  });
  await callApi(await createSoloAccount({ displayName: 'Sam' }), 'POST', '/couples/join', { code });
  await expect(findText(page, 'You’re in this together')).toBeVisible();
  await captureScreen(page, 'onboarding-paired');
});

test('joining', async ({ openApp }) => {
  const { inviteCode } = await callApi(await createSoloAccount(), 'POST', '/couples', {});
  const page = await openApp(null);
  await findButton(page, 'I have an invite code').click();
  await findField(page, 'Invite code').fill(inviteCode);
  await findButton(page, 'Continue').click();
  await captureScreen(page, 'onboarding-welcome-invited');
  await signUpByEmail(page);
  await completeProfile(page, 'Sam');
  await expect(findButton(page, 'Join Alex')).toBeVisible();
  await captureScreen(page, 'onboarding-join');
  await findButton(page, 'Not now').click();
  await findButton(page, 'I have an invite code').click();
  await findField(page, 'Invite code').fill(inviteCode);
  await expect(findButton(page, 'Join Alex')).toBeVisible();
  await captureScreen(page, 'onboarding-code');
});

test('replacing a code', async ({ openApp }) => {
  const page = await openApp(await createSoloAccount(), { path: '/pair' });
  const code = await createInvite(page);
  await findButton(page, 'New code').click();
  await captureScreen(page, 'onboarding-replace-code');
  await findButton(page, 'Get a new code').click();
  await expect(page.getByRole('img', { name: /^Your invite code/ })).not.toHaveText(code);
  await findButton(page, 'Copy link').click();
  await expect(findText(page, 'Link copied')).toBeVisible();
  await captureScreen(page, 'onboarding-link-copied');
});

test('unknown invite', async ({ openApp }) => {
  const page = await openApp(await createSoloAccount(), { path: '/join/222222' });
  await expect(findText(page, 'This invite won’t work')).toBeVisible();
  await captureScreen(page, 'onboarding-join-refused');
});
