import {
  captureScreen,
  createCouple,
  createDemoCouple,
  createSoloAccount,
  expect,
  failRequests,
  findButton,
  findField,
  findText,
  stallRequests,
  test,
} from '../support/index.mjs';

const path = '/connect/questions';

test('spoken answer', async ({ openApp }) => {
  const speech = 'The note that you left in my coat';
  const page = await openApp((await createDemoCouple()).alex, { path, speech });
  await expect(findButton(page, 'Say it')).toBeVisible();
  await captureScreen(page, 'questions-hidden');
  await findButton(page, 'Say it').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:0[2-9]/);
  await captureScreen(page, 'questions-recording');
  await findButton(page, 'Stop recording').click();
  await expect(findField(page, 'Transcript')).not.toBeEmpty();
  await captureScreen(page, 'questions-transcript');
  await findButton(page, 'Remove recording').click();
  await captureScreen(page, 'questions-remove-recording');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await findButton(page, 'Share answer').click();
  await expect(findText(page, 'Earlier questions')).toBeVisible();
  await captureScreen(page, 'questions-both-answered');
  await findText(page, /cabin in Vermont/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'questions-earlier');
});

test('typed answer', async ({ openApp }) => {
  const partnerName = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff J';
  const page = await openApp((await createCouple({ partnerName })).alex, { path });
  await expect(findButton(page, 'Type it')).toBeVisible();
  await captureScreen(page, 'questions-first-day');
  await findButton(page, 'Type it').click();
  await captureScreen(page, 'questions-form');
  await findField(page, 'Your answer').fill('Anywhere with you and a decent cup of coffee.');
  await findButton(page, 'Share answer').click();
  await expect(findButton(page, 'Edit')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'questions-awaiting-offline');
});

test('solo', async ({ openApp }) => {
  const page = await openApp(await createSoloAccount(), { path });
  await expect(findText(page, 'One question a day, for two')).toBeVisible();
  await captureScreen(page, 'questions-solo');
});

test('loading and error', async ({ openApp }) => {
  const { alex } = await createCouple();
  const page = await openApp(alex, { path, beforeLoad: (tab) => stallRequests(tab, '/questions') });
  await expect(page.getByRole('tab', { name: 'Questions' })).toBeVisible();
  await captureScreen(page, 'questions-unloaded');
  await failRequests(page, '/questions');
  await page.reload();
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'questions-unloaded-error');
});
