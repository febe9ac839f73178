import { completeProfile, signInWithProvider } from '../support/accounts.mjs';
import {
  captureScreen,
  expect,
  findButton,
  findField,
  findText,
  generateEmail,
  PASSWORD,
  test,
} from '../support/index.mjs';

test('signed out', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(findButton(page, 'Continue with Google')).toBeVisible();
  await captureScreen(page, 'accounts-welcome');
  await findButton(page, 'Continue with email').click();
  await captureScreen(page, 'accounts-sign-up');
  await findButton(page, 'I already have an account').click();
  await findField(page, 'Email').fill(generateEmail());
  await findField(page, 'Password').fill(PASSWORD);
  await findButton(page, 'Sign in').click();
  await expect(findText(page, /don’t match/)).toBeVisible();
  await captureScreen(page, 'accounts-sign-in-error');
  await findButton(page, 'Forgot password?').click();
  await captureScreen(page, 'accounts-reset-code');
  await findButton(page, 'Email me a code').click();
  await expect(findText(page, 'Check your email')).toBeVisible();
  await captureScreen(page, 'accounts-new-password');
});

test('without a password', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp(null);
  await signInWithProvider(page, 'Apple', email);
  await completeProfile(page, 'Jo');
  await findButton(page, 'Skip for now').click();
  await findButton(page, 'Profile and settings').click();
  await findButton(page, 'Add a password').click();
  await findField(page, 'New password').fill(PASSWORD);
  await findButton(page, 'Save password').click();
  await expect(findButton(page, 'Continue with Apple')).toBeVisible();
  await captureScreen(page, 'accounts-reauthentication');
  await signInWithProvider(page, 'Apple', email);
  await findButton(page, 'Change password').click();
  await captureScreen(page, 'accounts-change-password');
});
