import { createCoupleWithMinutes } from './support/balance.mjs';
import {
  callApi,
  createCouple,
  expect,
  findButton,
  findField,
  findText,
  selectTab,
  test,
} from './support/index.mjs';

async function listRequestEntries(account) {
  const { results } = await callApi(account, 'GET', '/entries');
  return results.filter((entry) => entry.source === 'request');
}

test('a one-tap request is accepted, done and logged for the doer', async ({ openApp }) => {
  const { alex, sam } = await createCoupleWithMinutes({ alexMinutes: 100, samMinutes: 40 });
  const alexPage = await openApp(alex, { path: '/balance' });
  const samPage = await openApp(sam);

  await findButton(alexPage, 'Ask Sam').click();
  await expect(findText(alexPage, 'Sent to Sam')).toBeVisible();
  await findButton(samPage, /Alex could use a hand.*Clean the kitchen/).click();
  await findButton(samPage, 'Accept').click();
  await expect(findText(alexPage, 'Sam is on it')).toBeVisible();
  await findButton(samPage, 'Done').click();

  await expect(findText(alexPage, /^Sam got it done/)).toBeVisible();
  expect(await listRequestEntries(alex)).toMatchObject([
    { userId: sam.user.id, title: 'Cleaned the kitchen', minutes: 100 },
  ]);
});

test('an offer stays on Home until Done, which can be undone', async ({ openApp }) => {
  const { sam } = await createCoupleWithMinutes({ alexMinutes: 100, samMinutes: 40 });
  const page = await openApp(sam, { path: '/balance' });
  await findButton(page, 'I’ll take it').click();
  await expect(findText(page, 'You offered')).toBeVisible();
  await selectTab(page, 'Home');

  await findButton(page, 'Done: Clean the kitchen').click();
  await expect(findButton(page, /^Balance: You 58%/)).toBeVisible();
  await findButton(page, 'Undo').click();

  await expect(findButton(page, /^Balance: You 29%/)).toBeVisible();
  await expect(findButton(page, 'Done: Clean the kitchen')).toBeVisible();
});

test('a typed request for a partner without push goes to the share sheet', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex, { path: '/plans/requests' });
  await findButton(page, 'Ask for help').click();
  await findField(page, 'Task').fill('can you walk the dog tomorrow please');
  await findField(page, 'Minutes').fill('25');
  await expect(page.getByRole('radio', { name: 'Tomorrow' })).toBeChecked();

  await findButton(page, 'Ask Sam').click();
  await findButton(page, 'Send as a message').click();

  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(
    'Could you walk the dog tomorrow? About 25 minutes.',
  );
});
