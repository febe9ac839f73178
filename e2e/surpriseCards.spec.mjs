import {
  callApi,
  createCouple,
  createRecord,
  expect,
  findButton,
  findField,
  findText,
  test,
} from './support/index.mjs';

const TAB_PATH = '/connect/cards';
const CONTENT = 'Picnic on Saturday?';

test('a card stays sealed until both tap Reveal, then opens for both', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  const alexPage = await openApp(alex, { path: TAB_PATH });
  const samPage = await openApp(sam, { path: TAB_PATH, reducedMotion: 'no-preference' });
  await findButton(alexPage, 'Write a card').click();
  await findField(alexPage, 'Your message').fill(CONTENT);
  await findButton(alexPage, 'Seal and send').click();

  await findButton(samPage, 'Reveal').click();
  await expect(alexPage.getByRole('group', { name: 'Sam: Ready' })).toBeVisible();
  await expect(samPage.getByRole('group', { name: 'Sam: Ready' })).toBeVisible();
  await expect(samPage.getByText(CONTENT)).toHaveCount(0);
  await findButton(alexPage, 'Reveal').click();

  for (const page of [alexPage, samPage]) {
    await expect(findText(page, 'Opened together · Today')).toBeVisible();
    await expect(findText(page, CONTENT)).toBeVisible();
  }
});

test('a card that was revealed while the user was away opens from Home', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  const { id } = await createRecord(sam, '/surprise-cards', { content: CONTENT });
  await callApi(alex, 'POST', `/surprise-cards/${id}/reveal`);
  await callApi(sam, 'POST', `/surprise-cards/${id}/reveal`);
  const page = await openApp(alex);

  await findButton(page, /A surprise card is waiting/).click();

  await expect(findText(page, 'Opened together · Today')).toBeVisible();
  await expect.poll(async () => (await callApi(alex, 'GET', '/unread-items')).results).toEqual([]);
});
