import { createHelpRequest } from '../support/balance.mjs';
import {
  callApi,
  captureScreen,
  createCouple,
  createDemoCouple,
  createSoloAccount,
  expect,
  failRequests,
  findButton,
  findField,
  findText,
  test,
} from '../support/index.mjs';

const INBOX = { path: '/plans/requests' };
const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

async function createAnsweredRequest({ sender, doer, action, ...fields }) {
  const { id } = await createHelpRequest(sender, fields);
  await callApi(doer, 'POST', `/help-requests/${id}/${action}`);
}

test('requests of both partners', async ({ openApp }) => {
  const { alex, sam } = await createDemoCouple();
  const fromAlex = { sender: alex, doer: sam, minutes: 20 };
  await createAnsweredRequest({ ...fromAlex, task: 'Call the plumber', action: 'decline' });
  await createAnsweredRequest({ ...fromAlex, task: 'Do the dishes', action: 'complete' });
  await createAnsweredRequest({ ...fromAlex, task: 'Fold the laundry', action: 'accept' });
  await createHelpRequest(alex);

  const samPage = await openApp(sam);
  await findButton(samPage, 'Done: Fold the laundry').scrollIntoViewIfNeeded();
  await captureScreen(samPage, 'requests-home');
  await findButton(samPage, /could use a hand/).click();
  await expect(findButton(samPage, 'Accept')).toBeVisible();
  await captureScreen(samPage, 'requests-incoming');
  await findButton(samPage, 'Tomorrow instead').last().click();
  await expect(findText(samPage, 'It’s yours for tomorrow')).toBeVisible();
  await samPage.context().setOffline(true);
  await findButton(samPage, 'Accept').click();
  await captureScreen(samPage, 'requests-offline');

  const alexPage = await openApp(alex, INBOX);
  await expect(findButton(alexPage, 'Cancel request')).toBeVisible();
  await captureScreen(alexPage, 'requests-outgoing');
  await findButton(alexPage, /^Ask again/).scrollIntoViewIfNeeded();
  await captureScreen(alexPage, 'requests-earlier');
});

test('requests after their window', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  await createAnsweredRequest({ sender: alex, doer: sam, action: 'accept', window: 'next_hour' });
  await createHelpRequest(sam, { task: 'Walk the dog', window: 'next_hour' });
  const page = await openApp(sam, {
    ...INBOX,
    beforeLoad: (newPage) => newPage.clock.setSystemTime(Date.now() + TWO_HOURS_MS),
  });
  await expect(findText(page, /^The moment passed/)).toBeVisible();
  await captureScreen(page, 'requests-expired');
});

test('request form', async ({ openApp }) => {
  const { alex } = await createCouple();
  const page = await openApp(alex, INBOX);
  await expect(findButton(page, 'Offer help')).toBeVisible();
  await captureScreen(page, 'requests-empty');
  await findButton(page, 'Offer help').click();
  await findButton(page, 'Do the dishes').click();
  await expect(findText(page, /I can do the dishes/)).toBeVisible();
  await captureScreen(page, 'requests-form-offer');
  await findButton(page, 'Close').click();
  await findButton(page, 'Ask for help').click();
  await findButton(page, 'Ask Sam').click();
  await captureScreen(page, 'requests-form-invalid');
  await findField(page, 'Task').fill('mow the lawn this weekend');
  await expect(findText(page, /Could you mow/)).toBeVisible();
  await captureScreen(page, 'requests-form');
  for (const task of ['Dishes', 'Laundry', 'Bins']) await createHelpRequest(alex, { task });
  await expect(findButton(page, 'See requests')).toBeVisible();
  await captureScreen(page, 'requests-form-limit');
});

test('requests while solo and after an error', async ({ openApp }) => {
  const soloPage = await openApp(await createSoloAccount(), INBOX);
  await expect(findButton(soloPage, 'Invite your partner')).toBeVisible();
  await captureScreen(soloPage, 'requests-solo');

  const page = await openApp((await createCouple()).alex, {
    ...INBOX,
    beforeLoad: (newPage) => failRequests(newPage, '/help-requests'),
  });
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'requests-error');
});
