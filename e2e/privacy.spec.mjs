import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { completeProfile, signInWithProvider } from './support/accounts.mjs';
import {
  callApi,
  createCouple,
  createEntry,
  createRecord,
  expect,
  findButton,
  findField,
  findText,
  generateEmail,
  openDrawerDestination,
  PASSWORD,
  test,
} from './support/index.mjs';
import { listPendingNotifications, setNotificationPermission } from './support/reminders.mjs';

function readSessionValue(page, key) {
  return page.evaluate((storageKey) => JSON.parse(sessionStorage.getItem(storageKey)), key);
}

async function confirmWithPassword(page, confirmLabel, password = PASSWORD) {
  await findField(page, 'Password').fill(password);
  await findButton(page, confirmLabel).click();
}

test('deleting the account signs out, and the partner’s Home is solo', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  const samPage = await openApp(sam);
  await expect(findText(samPage, 'You and Alex')).toBeVisible();
  const page = await openApp(alex, { path: '/settings' });

  await findButton(page, 'Delete account').click();
  await findButton(page, 'Delete my account').click();
  await confirmWithPassword(page, 'Delete for good');

  await expect(findText(page, 'Your account is deleted. Take good care.')).toBeVisible();
  await expect(findButton(page, 'Continue with email')).toBeVisible();
  await expect(findText(samPage, /Invite your partner/).first()).toBeVisible();
  await expect(findText(samPage, 'You and Alex')).toBeHidden();
});

test('a fresh provider sign-in confirms a deletion without a password', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp(null);
  await signInWithProvider(page, 'Google', email);
  await completeProfile(page, 'Jo');
  await findButton(page, 'Skip for now').click();
  const oldAccount = await readSessionValue(page, 'evenkeel.credentials');

  await openDrawerDestination(page, 'Settings');
  await findButton(page, 'Delete account').click();
  await findButton(page, 'Delete my account').click();
  await signInWithProvider(page, 'Google', email);

  await expect(findButton(page, 'Continue with email')).toBeVisible();
  await expect(callApi(oldAccount, 'GET', '/me')).rejects.toThrow('401');
});

test('leaving while the partner is offline ends all that was open', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  const pact = await createRecord(alex, '/pacts', {
    title: 'School pickup',
    ownerUserId: alex.user.id,
    weekdays: [2],
    time: '15:00',
    alertLeadMin: 30,
  });
  await callApi(sam, 'POST', `/pacts/${pact.id}/agree`, { revision: pact.revision });
  await createRecord(sam, '/help-requests', { task: 'Water the ferns', minutes: 10 });
  const card = await createRecord(sam, '/surprise-cards', { content: 'Dinner is on me' });
  const revealPath = `/surprise-cards/${card.id}/reveal`;
  await callApi(sam, 'POST', revealPath);
  const alexPage = await openApp(alex, {
    beforeLoad: (page) => setNotificationPermission(page, 'granted'),
  });
  await expect(findText(alexPage, /water the ferns/i)).toBeVisible();
  await expect.poll(() => listPendingNotifications(alexPage)).not.toHaveLength(0);
  await alexPage.context().setOffline(true);

  const samPage = await openApp(sam, { path: '/settings' });
  await findButton(samPage, 'Unpair').click();
  await findButton(samPage, 'Unpair from Alex').click();
  await findButton(samPage, 'Unpair now').click();
  await expect(findText(samPage, 'You’re no longer paired')).toBeVisible();
  await alexPage.context().setOffline(false);

  await expect(findText(alexPage, /water the ferns/i)).toBeHidden();
  await expect.poll(() => listPendingNotifications(alexPage)).toHaveLength(0);
  await expect(callApi(alex, 'POST', revealPath)).rejects.toThrow('404');
});

test('the remaining partner reads the archive, then hides it for good', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  await createRecord(sam, '/moments', { text: 'First snow on the balcony' });
  const page = await openApp(alex, { path: '/settings' });
  await expect(findButton(page, 'Unpair')).toBeVisible();
  await callApi(sam, 'POST', '/couples/leave', { coupleId: sam.user.coupleId });

  await findButton(page, /^Archive/).click();
  await findButton(page, 'Moments').click();
  await expect(findText(page, 'First snow on the balcony')).toBeVisible();
  await findButton(page, 'Back').click();
  await findButton(page, 'Hide this archive').click();
  await findButton(page, 'Hide for good').click();

  await expect(findButton(page, 'Delete account')).toBeVisible();
  await expect(findButton(page, /^Archive/)).toBeHidden();
});

test('the share sheet gets a ZIP of the user’s own text', async ({ openApp }, testInfo) => {
  const title = '=SUM(1,2), the "big" shop 🧺';
  const { alex, sam } = await createCouple();
  await createEntry(alex, { title });
  await createEntry(sam, { title: 'Bought the ring', isTitleHidden: true });
  const page = await openApp(alex, { path: '/settings' });

  await findButton(page, /^Export my data/).click();
  await findButton(page, 'Create my export').click();
  await confirmWithPassword(page, 'Export', 'not the password');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/password/i);
  await confirmWithPassword(page, 'Export');
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: /^Save evenkeel-.*\.zip$/ }).click();

  const outputDirectory = testInfo.outputPath('export');
  execFileSync('python3', ['-m', 'zipfile', '-e', await (await download).path(), outputDirectory]);
  const readExportFile = (name) => readFileSync(`${outputDirectory}/${name}`, 'utf8');
  expect(JSON.parse(readExportFile('entries.json')).map((entry) => entry.title)).toEqual([title]);
  expect(readExportFile('entries.csv')).toContain(`"'=SUM(1,2), the ""big"" shop 🧺"`);
});
