import {
  callApi,
  createCouple,
  createEntry,
  expect,
  findButton,
  findField,
  findText,
  test,
} from './support/index.mjs';

test('a thank-you for a recent entry arrives and can be reread', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  await createEntry(sam, { title: 'Booked the dentist' });
  const [alexPage, samPage] = [await openApp(alex), await openApp(sam)];

  await findButton(alexPage, 'Thank Sam').click();
  await alexPage.getByRole('radio', { name: 'Booked the dentist' }).click();
  await findField(alexPage, 'In your own words').fill('I kept forgetting');
  await findButton(alexPage, 'Send thank-you').dblclick();

  await findText(samPage, 'Alex thanked you').click();
  await expect(findText(samPage, 'Alex says thank you')).toBeVisible();
  await expect(findText(samPage, 'Booked the dentist')).toBeVisible();
  await findButton(samPage, 'See all').click();
  await expect(findButton(samPage, /I kept forgetting/)).toHaveCount(1);
});

test('the heart on an old entry can be undone, and stays filled once sent', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  const entry = await createEntry(sam, { title: 'Bought a ring', isTitleHidden: true });
  const { weekKey } = await callApi(sam, 'PATCH', `/entries/${entry.id}`, {
    doneAt: '2026-01-06T12:00:00Z',
  });
  const page = await openApp(alex, { path: `/history?weekKey=${weekKey}` });
  const listReceived = async () => (await callApi(sam, 'GET', '/thank-yous')).results;

  await findButton(page, 'Say thanks for Something private').click();
  await expect.poll(listReceived).toHaveLength(1);
  await findButton(page, 'Undo').click();
  await expect.poll(listReceived).toEqual([]);

  await findButton(page, 'Say thanks for Something private').click();
  await expect.poll(listReceived).toMatchObject([{ entryId: entry.id }]);
  const secondPhone = await openApp(alex, { path: `/history?weekKey=${weekKey}` });
  await findButton(secondPhone, 'You said thanks for Something private').click();
  await expect(findText(secondPhone, 'You thanked Sam')).toBeVisible();
  await expect(findText(secondPhone, 'Something private')).toBeVisible();
});
