import {
  callApi,
  createCouple,
  createEntry,
  expect,
  findButton,
  findText,
  test,
} from './support/index.mjs';

// An entry of this age is in the latest week whose Monday 06:00 has passed.
const ENTRY_AGE_MS = (7 * 24 + 6) * 60 * 60 * 1000;

async function createCoupleWithStory() {
  const { alex, sam } = await createCouple();
  const doneAt = new Date(Date.now() - ENTRY_AGE_MS).toISOString();
  for (const title of ['Laundry', 'Laundry', 'Mowed the lawn'])
    await createEntry(alex, { title, doneAt });
  for (const title of ['Cooked dinner', 'Paid the bills'])
    await createEntry(sam, { title, doneAt });
  await callApi(null, 'POST', '/dev/story-runs');
  return { alex, sam };
}

test('the Monday job gives a private story that can be shared as an image', async ({ openApp }) => {
  const { alex, sam } = await createCoupleWithStory();
  const samPage = await openApp(sam, { path: '/stories' });
  const page = await openApp(alex);
  await findButton(page, /Your weekly story is ready/).click();
  await expect(findText(page, 'Private')).toBeVisible();
  await expect(findText(page, /Alex.*Sam|Sam.*Alex/s)).toBeVisible();

  await findButton(page, 'Share').click();

  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  await expect(shareSheet.getByRole('img')).toHaveJSProperty('naturalWidth', 1080);
  await findButton(shareSheet, 'Close').click();
  await expect(findText(samPage, /· Shared/)).toBeVisible();
});

test('a deleted story leaves the list', async ({ openApp }) => {
  const page = await openApp((await createCoupleWithStory()).alex, { path: '/stories' });
  await findButton(page, /· New/).click();

  await findButton(page, 'Delete story').click();
  await findButton(page, 'Delete').click();

  await expect(findText(page, 'No story just yet')).toBeVisible();
});
