import {
  callApi,
  createCouple,
  createEntry,
  expect,
  findButton,
  findField,
  findText,
  openDrawerDestination,
  SERVER_URL,
  test,
} from './support/index.mjs';

const ENTRIES_URL = `${SERVER_URL}/api/v1/entries`;

async function listEntries(account) {
  return (await callApi(account, 'GET', '/entries')).results;
}

async function recordSpeech(page, secondCount) {
  await findButton(page, 'Log by voice').click();
  await expect(findText(page, 'I’m listening')).toBeVisible();
  await page.waitForTimeout(secondCount * 1000);
  await findButton(page, 'Stop recording').click();
}

async function logByText(page, sentence) {
  await findField(page, 'What you did').fill(sentence);
  await findButton(page, 'Save').click();
}

test('a spoken task is saved with an area, a tag and minutes', async ({ openApp }) => {
  const { alex } = await createCouple();
  const page = await openApp(alex, { speech: 'emptied the dishwasher' });

  await recordSpeech(page, 4);
  await findButton(page, 'Save · 10 min').click();

  await openDrawerDestination(page, 'History');
  await expect(findButton(page, /the dishwasher 10 min · Chores/)).toBeVisible();
  expect(await listEntries(alex)).toMatchObject([
    { area: 'chores', tag: 'rhythm', source: 'voice' },
  ]);
});

test('three spoken tasks take three taps', async ({ openApp }) => {
  const { alex } = await createCouple();
  const speech = 'I cooked dinner for 45 minutes, did the laundry, and walked the dog';
  const page = await openApp(alex, { speech });

  await recordSpeech(page, 8);
  await findButton(page, /^Save all 3/).click();

  await expect.poll(() => listEntries(alex)).toHaveLength(3);
});

test('silence offers Try again and Type instead', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex, { speech: ' ' });

  await recordSpeech(page, 3);

  await expect(findButton(page, 'Try again')).toBeVisible();
  await expect(findButton(page, 'Type instead')).toBeVisible();
});

test('one tap logs a repeat, which the partner sees live', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  await createEntry(alex, { title: 'Watered the tomatoes', minutes: 7 });
  const samPage = await openApp(sam, { path: '/history', locale: 'de-DE' });
  const alexPage = await openApp(alex);

  await findButton(alexPage, 'Log Watered the tomatoes').click();

  await expect(findText(samPage, '14 min')).toBeVisible();
});

test('an offline entry is pending until the connection returns', async ({ openApp }) => {
  const { alex } = await createCouple();
  const page = await openApp(alex);
  await expect(findText(page, 'You and Sam')).toBeVisible();
  await page.context().setOffline(true);

  await logByText(page, 'mowed the lawn');
  await expect(findButton(page, 'Mowed the lawn Waiting to sync')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => listEntries(alex))
    .toMatchObject([{ title: 'Mowed the lawn', minutes: 60 }]);
  await expect(findText(page, 'Waiting to sync')).toBeHidden();
});

test('a launch without the server shows cached and queued entries', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  await createEntry(sam, { title: 'Paid the rent' });
  const page = await openApp(alex);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Paid the rent'));
  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await logByText(page, 'mowed the lawn');

  await page.goto('/history');

  await expect(findText(page, 'Paid the rent')).toBeVisible();
  await expect(findText(page, 'Mowed the lawn')).toBeVisible();
});

test('a retry after a lost response creates one entry', async ({ openApp }) => {
  const { alex } = await createCouple();
  const page = await openApp(alex);
  await page.route(ENTRIES_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const retryResponse = page.waitForResponse(ENTRIES_URL);

  await logByText(page, 'dishes');
  await retryResponse;

  expect(await listEntries(alex)).toHaveLength(1);
});

test('Undo while the create is in flight leaves no entry', async ({ openApp }) => {
  const { alex } = await createCouple();
  const page = await openApp(alex);
  const heldRoute = new Promise((resolve) => page.route(ENTRIES_URL, resolve));
  const deleteResponse = page.waitForResponse(`${ENTRIES_URL}/*`);
  await logByText(page, 'dishes');

  await findButton(page, 'Undo').click();
  await (await heldRoute).continue();
  await deleteResponse;

  expect(await listEntries(alex)).toEqual([]);
});

test('a correction in History becomes the next suggestion', async ({ openApp }) => {
  const { alex } = await createCouple();
  await createEntry(alex, { title: 'Walked the dog' });
  const page = await openApp(alex, { path: '/history' });
  await findButton(page, /^Walked the dog/).click();
  await findButton(page, 'Edit').click();
  await findField(page, 'Minutes').fill('55');
  await findButton(page, 'Save changes').click();
  await expect(findText(page, '55 min · Chores')).toBeVisible();

  await findButton(page, 'Back').click();
  await findField(page, 'What you did').fill('walk the dog');

  await expect(findText(page, /^about 55 min/)).toBeVisible();
});

test('a long History returns to the edited row', async ({ openApp }) => {
  const { alex } = await createCouple();
  for (let index = 0; index < 40; index += 1) await createEntry(alex, { title: `Box ${index}a` });
  const page = await openApp(alex, { path: '/history' });
  await findText(page, 'Box 39a').hover();
  await page.mouse.wheel(0, 1000);
  await findButton(page, /^Box 18a/).click();
  await findButton(page, 'Edit').click({ delay: 500 });

  await findButton(page, 'Save changes').click();

  await expect(findButton(page, /^Box 18a/)).toBeInViewport();
});

test('a deleted entry returns with Undo', async ({ openApp }) => {
  const { alex } = await createCouple();
  await createEntry(alex, { title: 'Walked the dog' });
  const page = await openApp(alex, { path: '/history' });
  await findButton(page, /^Walked the dog/).click();
  await findButton(page, 'Delete').click();
  await expect(findText(page, 'A quiet week here')).toBeVisible();

  await findButton(page, 'Undo').click();

  await expect(findButton(page, /^Walked the dog/)).toBeVisible();
});

test('a swipe to the right logs an entry again', async ({ openApp }) => {
  const { alex } = await createCouple();
  await createEntry(alex, { title: 'Walked the dog' });
  const page = await openApp(alex, { path: '/history' });
  await findButton(page, /^Walked the dog/).hover({ position: { x: 20, y: 20 } });
  const { y } = await findButton(page, /^Walked the dog/).boundingBox();

  await page.mouse.down();
  await page.mouse.move(280, y + 20, { steps: 10 });
  await page.mouse.up();

  await expect.poll(() => listEntries(alex)).toHaveLength(2);
});

test('History reopens at its newest entry after it was scrolled', async ({ openApp }) => {
  const { alex } = await createCouple();
  for (let index = 1; index <= 40; index += 1) await createEntry(alex, { title: `Box ${index}` });
  const page = await openApp(alex, { path: '/history' });
  await findText(page, 'Box 40').hover();
  await page.mouse.wheel(0, 1200);
  await expect(findText(page, 'Box 40')).not.toBeInViewport();

  await findButton(page, 'Back').click();
  await openDrawerDestination(page, 'History');

  await expect(findText(page, 'Box 40')).toBeInViewport();
});

test('a hidden title shows the partner only its area', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  const alexPage = await openApp(alex, { path: '/log' });
  await findField(alexPage, 'What you did').fill('bought a birthday present');
  await alexPage.getByRole('switch', { name: 'Hide title from Sam' }).click();
  await findButton(alexPage, /^Save/).click();

  const samPage = await openApp(sam, { path: '/history' });

  await expect(findText(samPage, 'Something private')).toBeVisible();
});
