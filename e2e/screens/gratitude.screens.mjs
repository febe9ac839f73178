import {
  captureScreen,
  createCouple,
  createDemoCouple,
  createRecord,
  createSoloAccount,
  expect,
  failRequests,
  findButton,
  findField,
  findText,
  stallRequests,
  test,
} from '../support/index.mjs';

const path = '/connect/gratitude';

test('gratitude', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex, { path });
  await expect(findText(page, 'Yesterday')).toBeVisible();
  await captureScreen(page, 'gratitude-today');
  await findButton(page, 'Write today’s note').click();
  await findField(page, 'Today I’m grateful for').fill('Tea that appeared next to my laptop.');
  await captureScreen(page, 'gratitude-form');
  await findButton(page, 'Share note').click();
  await expect(findButton(page, 'Edit today’s note')).toBeVisible();
  await captureScreen(page, 'gratitude-both-written');
  await findText(page, 'A whole evening with nowhere to be.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'gratitude-past-days');
});

test('gratitude on two devices', async ({ openApp }) => {
  const { alex } = await createCouple();
  const page = await openApp(alex, { path });
  await expect(findText(page, /One small thing a day/)).toBeVisible();
  await captureScreen(page, 'gratitude-empty');
  await page.context().setOffline(true);
  await findButton(page, 'Write today’s note').click();
  await findField(page, 'Today I’m grateful for').fill('A seat on the train.');
  await findButton(page, 'Share note').click();
  await captureScreen(page, 'gratitude-offline');
  await createRecord(alex, '/gratitude', { text: 'Soup on the stove when I got home.' });
  await page.context().setOffline(false);
  await expect(findText(page, 'Which note should stay?')).toBeVisible();
  await captureScreen(page, 'gratitude-conflict');
});

test('gratitude without content', async ({ openApp }) => {
  const { alex } = await createCouple();
  const loadingPage = await openApp(alex, {
    path,
    beforeLoad: (page) => stallRequests(page, '/gratitude'),
  });
  await expect(findText(loadingPage, 'Today’s prompt')).toBeVisible();
  await captureScreen(loadingPage, 'gratitude-loading');
  const errorPage = await openApp(alex, {
    path,
    beforeLoad: (page) => failRequests(page, '/gratitude'),
  });
  await expect(findText(errorPage, 'That didn’t load')).toBeVisible();
  await captureScreen(errorPage, 'gratitude-error');
  const soloPage = await openApp(await createSoloAccount(), { path });
  await expect(findText(soloPage, 'One good thing a day')).toBeVisible();
  await captureScreen(soloPage, 'gratitude-solo');
});
