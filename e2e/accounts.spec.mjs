import { completeProfile, signInWithProvider } from './support/accounts.mjs';
import {
  callApi,
  createSoloAccount,
  expect,
  findButton,
  findField,
  findText,
  generateEmail,
  test,
} from './support/index.mjs';

test('an emailed code resets the password and signs the other phone out', async ({ openApp }) => {
  const account = await createSoloAccount();
  const [page, otherPage] = await Promise.all([openApp(null), openApp(account)]);
  await expect(findText(otherPage, 'Just you for now')).toBeVisible();

  await findButton(page, 'Sign in').click();
  await findField(page, 'Email').fill(account.user.email);
  await findButton(page, 'Forgot password?').click();
  await findButton(page, 'Email me a code').click();
  await findField(page, 'New password').fill('a quieter harbor');
  const mailbox = await callApi(null, 'GET', `/dev/mailboxes/${account.user.email}`);
  await findField(page, '6-digit code').fill(mailbox.results[0].match(/\d{6}/)[0]);
  await findButton(page, 'Save and sign in').click();

  await expect(findText(page, 'Just you for now')).toBeVisible();
  await expect(findButton(otherPage, 'Continue with email')).toBeVisible();
});

test('a Google account opens again with Google, and not with Apple', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp(null);
  await signInWithProvider(page, 'Google', email);
  await completeProfile(page, 'Jo');
  await findButton(page, 'Skip for now').click();
  await findButton(page, 'Profile and settings').click();
  await findButton(page, 'Sign out').click();

  await signInWithProvider(page, 'Apple', email);
  await expect(findText(page, /Sign in the way you did before/)).toBeVisible();
  await signInWithProvider(page, 'Google', email);
  await expect(page.getByRole('heading', { name: /, Jo$/ })).toBeVisible();
});
