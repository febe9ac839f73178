import {
  callApi,
  createCouple,
  createRecord,
  expect,
  findButton,
  findField,
  findText,
  selectTab,
  test,
} from './support/index.mjs';

test('a feeling sent in three taps gets a one-tap reply', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  const [alexPage, samPage] = [await openApp(alex), await openApp(sam)];

  await findButton(alexPage, 'Share a feeling').click();
  await alexPage.getByRole('radio', { name: 'Tired' }).click();
  await findButton(alexPage, 'Share with Sam').click();

  await findText(samPage, 'Alex is feeling tired').click();
  await findButton(samPage, 'I hear you').click();
  await findButton(samPage, 'Done').click();
  await expect(findButton(samPage, 'Share a feeling')).toBeVisible();
  await expect(findText(samPage, 'Alex is feeling tired')).toBeHidden();

  await findText(alexPage, 'Sam replied to you').click();
  await expect(findText(alexPage, 'I hear you')).toBeVisible();
});

test('a private feeling reaches the partner only once it is shared', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  const alexPage = await openApp(alex, { path: '/express-feeling' });
  const listFeelings = async (account) => (await callApi(account, 'GET', '/feelings')).results;

  await alexPage.getByRole('radio', { name: 'Anxious' }).click();
  await findField(alexPage, 'Note').fill('The results come on Friday');
  await findButton(alexPage, 'Keep private').click();
  await expect.poll(() => listFeelings(alex)).toHaveLength(1);
  expect(await listFeelings(sam)).toEqual([]);

  const samPage = await openApp(sam);
  await selectTab(alexPage, 'Connect');
  await findText(alexPage, 'Only you').click();
  await findButton(alexPage, 'Share with Sam').click();
  await findText(samPage, 'Alex is feeling anxious').click();
  await expect(findText(samPage, '“The results come on Friday”')).toBeVisible();
});

test('a withdrawn feeling leaves the partner’s Home and timeline', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  const { id } = await createRecord(alex, '/feelings', { emotion: 'frustrated', intensity: 4 });
  const samPage = await openApp(sam);
  const unreadCard = findButton(samPage, /^Alex (is feeling frustrated|shared a feeling)/);
  await expect(unreadCard).toBeVisible();

  const alexPage = await openApp(alex, { path: `/feelings/${id}` });
  await findButton(alexPage, 'Withdraw').click();

  await expect(unreadCard).toBeHidden();
  await selectTab(samPage, 'Connect');
  await expect(findText(samPage, /^One word is enough/)).toBeVisible();
});
