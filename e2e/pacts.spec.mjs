import {
  callApi,
  createCouple,
  expect,
  findButton,
  findField,
  findText,
  openDrawerDestination,
  test,
} from './support/index.mjs';
import { createActivePact, findPactRow, openPactsTab } from './support/pacts.mjs';

async function createCoupleWithPact() {
  const { alex, sam } = await createCouple();
  await createActivePact(alex, sam);
  return { alex, sam };
}

test('a pact is proposed until the partner agrees, then active', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  const alexPage = await openPactsTab(openApp, alex);
  const samPage = await openApp(sam);

  await findButton(alexPage, 'Make your first pact').click();
  await findField(alexPage, 'What needs doing?').fill('Pickup');
  await alexPage.getByRole('checkbox', { name: 'Tuesday' }).click();
  await findButton(alexPage, /^Time:/).click();
  await findField(alexPage, 'Time').fill('15:00');
  await findButton(alexPage, 'Done').click();
  await findButton(alexPage, 'Propose to Sam').click();
  await expect(findPactRow(alexPage, 'Waiting for Sam', 'Pickup')).toBeVisible();

  await findButton(samPage, /Alex suggested a pact/).click();
  await expect(findText(samPage, /Every Tuesday at 3:00\sPM/)).toBeVisible();
  await expect(findText(samPage, /alert 30 min before/)).toBeVisible();
  await findButton(samPage, 'Agree').click();

  await expect(findPactRow(samPage, 'Agreed', 'Pickup')).toBeVisible();
  await expect(findPactRow(alexPage, 'Agreed', 'Pickup')).toBeVisible();
});

test('an edit returns a pact to proposed and shows what changed', async ({ openApp }) => {
  const { alex, sam } = await createCoupleWithPact();
  const alexPage = await openPactsTab(openApp, alex);

  await findPactRow(alexPage, 'Agreed', 'Bins out').click();
  await findButton(alexPage, /^Edit/).click();
  await alexPage.getByRole('radio', { name: 'Sam' }).click();
  await alexPage.getByRole('radio', { name: 'Weekends' }).click();
  await findButton(alexPage, 'Propose this change').click();
  await expect(findPactRow(alexPage, 'Waiting for Sam', 'Bins out')).toBeVisible();

  const samPage = await openPactsTab(openApp, sam);
  await expect(samPage.getByLabel('Who: was Alex, now You')).toBeVisible();
  await expect(samPage.getByLabel('Days: was Every day, now Weekends')).toBeVisible();
});

test('Undo after Done reopens today’s pact for both partners', async ({ openApp }) => {
  const { alex, sam } = await createCoupleWithPact();
  const samPage = await openApp(sam);
  const alexPage = await openApp(alex);
  await expect(findButton(samPage, 'I did it: Bins out')).toBeVisible();

  await findButton(alexPage, 'Done: Bins out').click();
  await expect(findText(samPage, 'Alex did it')).toBeVisible();
  await findButton(alexPage, 'Undo').click();

  await expect(findButton(alexPage, 'Done: Bins out')).toBeVisible();
  await expect(findButton(samPage, 'I did it: Bins out')).toBeVisible();
  expect((await callApi(alex, 'GET', '/entries')).results).toEqual([]);
});

test('Done while offline is in History at once and syncs later', async ({ openApp }) => {
  const { alex } = await createCoupleWithPact();
  const page = await openApp(alex);
  await expect(findButton(page, 'Done: Bins out')).toBeVisible();
  await page.context().setOffline(true);

  await findButton(page, 'Done: Bins out').click();
  await openDrawerDestination(page, 'History');
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await expect(findButton(page, /Bins out.*Waiting to sync/)).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await callApi(alex, 'GET', '/entries')).results)
    .toMatchObject([{ title: 'Bins out', minutes: 10, source: 'pact' }]);
});

test('the partner can take an occurrence that the owner skips', async ({ openApp }) => {
  const { alex, sam } = await createCoupleWithPact();
  const alexPage = await openApp(alex);
  const samPage = await openApp(sam);

  await findButton(alexPage, /^Bins out Your pact/).click();
  await findButton(alexPage, /^Skip this time/).click();
  await expect(findText(samPage, 'Alex is skipping a pact once')).toBeVisible();
  await findButton(samPage, 'I’ll take it: Bins out').click();

  await expect(findButton(samPage, 'Done: Bins out')).toBeVisible();
  await expect(findText(alexPage, 'Sam is covering for you')).toBeVisible();
});

test('a form scrolls to an error that is out of view', async ({ openApp }) => {
  const viewport = { width: 320, height: 400 };
  const page = await openPactsTab(openApp, (await createCouple()).alex, { viewport });
  await findButton(page, 'Make your first pact').click();
  await findField(page, 'What needs doing?').fill('Pickup');

  await findButton(page, 'Propose to Sam').click();

  await expect(findText(page, 'Pick at least 1.')).toBeInViewport();
});
