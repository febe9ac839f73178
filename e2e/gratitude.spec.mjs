import {
  createCouple,
  createRecord,
  expect,
  findButton,
  findField,
  findText,
  test,
} from './support/index.mjs';

async function openBothPhones(openApp) {
  const { alex, sam } = await createCouple();
  const alexPage = await openApp(alex, { path: '/connect/gratitude' });
  const samPage = await openApp(sam, { path: '/connect/gratitude' });
  await expect(findText(alexPage, /One small thing a day/)).toBeVisible();
  return { alex, alexPage, samPage };
}

async function writeNoteOffline(page, text) {
  await page.context().setOffline(true);
  await findButton(page, 'Write today’s note').click();
  await findField(page, 'Today I’m grateful for').fill(text);
  await findButton(page, 'Share note').click();
  await expect(findText(page, 'Waiting to sync')).toBeVisible();
}

test('a note written offline reaches the partner after reconnecting', async ({ openApp }) => {
  const { alexPage, samPage } = await openBothPhones(openApp);
  await writeNoteOffline(alexPage, 'Warm socks');

  await alexPage.context().setOffline(false);

  await expect(findText(samPage, 'Warm socks')).toBeVisible();
  await expect(findText(alexPage, 'Waiting to sync')).toBeHidden();
});

test('the note chosen in a conflict replaces the other one for the partner', async ({
  openApp,
}) => {
  const { alex, alexPage, samPage } = await openBothPhones(openApp);
  await writeNoteOffline(alexPage, 'Warm socks');
  await createRecord(alex, '/gratitude', { text: 'Soup' });
  await alexPage.context().setOffline(false);

  await findButton(alexPage, 'Keep this one: Warm socks').click();

  await expect(findText(samPage, 'Warm socks')).toBeVisible();
  await expect(findText(samPage, 'Soup')).toBeHidden();
});
