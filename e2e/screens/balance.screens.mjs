import { createCoupleWithMinutes } from '../support/balance.mjs';
import {
  callApi,
  captureScreen,
  createCouple,
  createDemoCouple,
  createEntry,
  createSoloAccount,
  expect,
  failRequests,
  findButton,
  findText,
  selectTab,
  stallRequests,
  test,
} from '../support/index.mjs';

const WEEKS = [
  { name: 'empty', alexMinutes: 0, samMinutes: 0, headline: 'A fresh week' },
  { name: 'one-partner', alexMinutes: 45, samMinutes: 0, headline: /^Sam hasn’t logged/ },
  { name: 'early', alexMinutes: 45, samMinutes: 20, headline: /too early/ },
  { name: 'even', alexMinutes: 95, samMinutes: 90, headline: /even keel/ },
  {
    name: 'long-name',
    alexMinutes: 100,
    samMinutes: 40,
    partnerName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff J',
    headline: 'Ask for help',
  },
];

test('balance of the heavier partner', async ({ openApp }) => {
  const { alex } = await createDemoCouple();
  const page = await openApp(alex);
  await expect(findButton(page, /^Balance: You \d/)).toBeVisible();
  await captureScreen(page, 'balance-chip');
  await callApi(alex, 'PATCH', '/me', { balanceChipStyle: 'words' });
  await expect(findButton(page, /^Balance: You’re/)).toBeVisible();
  await captureScreen(page, 'balance-chip-words');
  await selectTab(page, 'Balance');
  await expect(findButton(page, 'Ask Sam')).toBeVisible();
  await captureScreen(page, 'balance-ask');
  await findButton(page, 'Ask Sam').click();
  await findButton(page, 'Ask for something else').scrollIntoViewIfNeeded();
  await captureScreen(page, 'balance-request-sent');
  await findButton(page, 'More detail').click();
  await findButton(page, 'Less detail').scrollIntoViewIfNeeded();
  await captureScreen(page, 'balance-detail');
  await findButton(page, 'Earlier week').click();
  await expect(findText(page, /that week$/)).toBeVisible();
  await captureScreen(page, 'balance-earlier-week');
});

test('balance of the lighter partner', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).sam, { path: '/balance' });
  await expect(findButton(page, 'I’ll take it')).toBeVisible();
  await captureScreen(page, 'balance-offer');
  await page.context().setOffline(true);
  await captureScreen(page, 'balance-offline');
});

for (const { name, headline, ...coupleOptions } of WEEKS) {
  test(`balance: ${name}`, async ({ openApp }) => {
    const { alex } = await createCoupleWithMinutes(coupleOptions);
    const page = await openApp(alex, { path: '/balance' });
    await expect(findText(page, headline)).toBeVisible();
    await captureScreen(page, `balance-${name}`);
  });
}

test('balance while solo', async ({ openApp }) => {
  const account = await createSoloAccount();
  await createEntry(account, { title: 'Cooked dinner', minutes: 40 });
  const page = await openApp(account, { path: '/balance' });
  await expect(findText(page, /^You’ve logged 40 min/)).toBeVisible();
  await captureScreen(page, 'balance-solo');
});

test('balance while loading and after an error', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex, {
    path: '/balance',
    beforeLoad: (newPage) => stallRequests(newPage, '/entries'),
  });
  await expect(findButton(page, 'Earlier week')).toBeVisible();
  await captureScreen(page, 'balance-loading');
  await failRequests(page, '/entries');
  await findButton(page, 'Earlier week').click();
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'balance-error');
});
