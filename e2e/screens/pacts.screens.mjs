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
  selectTab,
  stallRequests,
  test,
  TIMEZONE,
} from '../support/index.mjs';
import { createActivePact, findPactRow, openPactsTab, proposePact } from '../support/pacts.mjs';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff J';
const LONG_TITLE = 'Take the recycling, the glass and the garden waste out to the end of the lane';

function getDateAfter(dayCount) {
  const instant = new Date(Date.now() + dayCount * 24 * 60 * 60 * 1000);
  return instant.toLocaleDateString('en-CA', { timeZone: TIMEZONE });
}

test('pact list', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex);
  await findButton(page, 'Done: Bins out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'pacts-home');
  await selectTab(page, 'Plans');
  await expect(findText(page, 'Agreed')).toBeVisible();
  await captureScreen(page, 'pacts-list');
  await findButton(page, /^Bins out Your pact/).click();
  await captureScreen(page, 'pacts-occurrence-menu');
  await page.context().setOffline(true);
  await findButton(page, /^Done Logs/).click();
  await captureScreen(page, 'pacts-done-offline');
  await page.context().setOffline(false);
  await findButton(page, 'Show next week').click();
  await findPactRow(page, 'Paused', 'Water the garden').click();
  await captureScreen(page, 'pacts-menu');
  await findButton(page, 'Delete').click();
  await captureScreen(page, 'pacts-delete');
});

test('pact form', async ({ openApp }) => {
  const page = await openPactsTab(openApp, (await createCouple()).alex);
  await expect(findButton(page, 'Make your first pact')).toBeVisible();
  await captureScreen(page, 'pacts-empty');
  await findButton(page, 'Make your first pact').click();
  await captureScreen(page, 'pacts-form');
  await findButton(page, 'Propose to Sam').click();
  await captureScreen(page, 'pacts-form-invalid');
  await findField(page, 'What needs doing?').fill('Walk the dog');
  await page.getByRole('radio', { name: 'Weekdays' }).click();
  await findButton(page, /^Time:/).click();
  await findField(page, 'Time').fill('07:00');
  await findButton(page, 'Done').click();
  await captureScreen(page, 'pacts-form-quiet-hours');
  await findButton(page, 'Propose to Sam').click();
  await expect(findText(page, 'Waiting for Sam')).toBeVisible();
  await captureScreen(page, 'pacts-waiting');
});

test('pact changes by the partner', async ({ openApp }) => {
  const { alex, sam } = await createDemoCouple();
  const { results } = await callApi(sam, 'GET', '/pacts');
  const getPath = (title) => `/pacts/${results.find((pact) => pact.title === title).id}`;
  await callApi(sam, 'PATCH', getPath('Walk the dog'), { weekdays: [6, 7], time: '09:00' });
  await callApi(sam, 'DELETE', getPath('Water the garden'));
  await callApi(sam, 'POST', `${getPath('Cook dinner')}/skip`, { date: getDateAfter(1) });
  const page = await openApp(alex);
  await findButton(page, /\d+ more/).click();
  await findText(page, 'Sam ended a pact').scrollIntoViewIfNeeded();
  await captureScreen(page, 'pacts-unread');
  await findButton(page, /Sam suggested a change/).click();
  await expect(findText(page, 'What changed')).toBeVisible();
  await captureScreen(page, 'pacts-changed');
});

test('pacts with long names and full days', async ({ openApp }) => {
  const { alex, sam } = await createCouple({ partnerName: LONG_NAME });
  const skipped = await createActivePact(sam, alex, { title: LONG_TITLE, time: '08:00' });
  await callApi(sam, 'POST', `/pacts/${skipped.id}/skip`, { date: getDateAfter(0) });
  await createActivePact(sam, alex, { title: 'Dishes' });
  await createActivePact(alex, sam, { title: 'Feed the cat', time: '09:00' });
  await proposePact(sam, { title: 'Cook dinner', weekdays: [1, 2, 3, 4, 5] });
  const page = await openPactsTab(openApp, alex);
  await expect(findButton(page, 'Agree')).toBeVisible();
  await captureScreen(page, 'pacts-proposal');
  await findButton(page, 'Agree').click();
  await expect(findButton(page, 'Agree')).toBeHidden();
  await captureScreen(page, 'pacts-agreed');
});

test('pacts without data', async ({ openApp }) => {
  const { alex } = await createCouple();
  await captureScreen(await openPactsTab(openApp, await createSoloAccount()), 'pacts-solo');
  const stalledPage = await openPactsTab(openApp, alex, {
    beforeLoad: (page) => stallRequests(page, '/pacts'),
  });
  await captureScreen(stalledPage, 'pacts-loading');
  const failedPage = await openPactsTab(openApp, alex, {
    beforeLoad: (page) => failRequests(page, '/pacts'),
  });
  await expect(findText(failedPage, 'That didn’t load')).toBeVisible();
  await captureScreen(failedPage, 'pacts-error');
});
