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
  openDrawerDestination,
  selectTab,
  stallRequests,
  test,
} from '../support/index.mjs';

const THREE_TASKS = 'Cooked dinner for 45 minutes, did the laundry, and booked the dentist';
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff J';

test('home', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex);
  await expect(findButton(page, /^Log (?!by voice)/).first()).toBeVisible();
  await captureScreen(page, 'home');
  await findField(page, 'What you did').fill('mowed the lawn yesterday');
  await expect(findText(page, /about 1 h/)).toBeVisible();
  await captureScreen(page, 'home-typing');
  await findButton(page, /^Mowed the lawn/).click();
  await captureScreen(page, 'log-one-task');
  await page.getByRole('radio', { name: 'Earlier' }).click();
  await captureScreen(page, 'log-day-picker');
  await findButton(page, 'Done').click();
  await findButton(page, /^Tag:/).click();
  await captureScreen(page, 'log-tag-menu');
  await findButton(page, /^Care for family/).click();
  await findField(page, 'Minutes').fill('601');
  await findButton(page, /^Save/).click();
  await captureScreen(page, 'log-invalid-minutes');
  await findField(page, 'Minutes').fill('50');
  await findButton(page, /^Save/).click();
  await captureScreen(page, 'home-logged');
});

test('navigation', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex);
  await selectTab(page, 'Add');
  await captureScreen(page, 'navigation-add-sheet');
  await findButton(page, 'Log Something you did').click();
  await captureScreen(page, 'log-empty');
  await findButton(page, 'Close').click();
  await findButton(page, 'Open menu').click();
  await captureScreen(page, 'navigation-drawer');
});

test('home while solo, offline and with a long name', async ({ openApp }) => {
  const page = await openApp(await createSoloAccount());
  await expect(findButton(page, /^Log (?!by voice)/).first()).toBeVisible();
  await captureScreen(page, 'home-solo');
  await page.context().setOffline(true);
  await findField(page, 'What you did').fill('cooked dinner for 45 min');
  await findButton(page, 'Save').click();
  await findButton(page, 'Log by voice').click();
  await findButton(page, 'Stop recording').click();
  await expect(findText(page, 'Your recording is safe')).toBeVisible();
  await captureScreen(page, 'log-recording-offline');
  await findButton(page, 'Done').click();
  await captureScreen(page, 'home-offline');
  await openDrawerDestination(page, 'History');
  await captureScreen(page, 'history-offline');

  const longNamePage = await openApp((await createCouple({ partnerName: LONG_NAME })).alex);
  await expect(findButton(longNamePage, 'Share a feeling')).toBeVisible();
  await captureScreen(longNamePage, 'home-long-name');
});

test('voice', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex, { speech: THREE_TASKS });
  await findButton(page, 'Log by voice').click();
  await expect(page.getByRole('timer')).toContainText('0:02');
  await captureScreen(page, 'log-recording');
  await expect(page.getByRole('timer')).toHaveText(/0:(0[6-9]|[1-5]\d) /);
  await findButton(page, 'Stop recording').click();
  await expect(findText(page, 'That’s three things')).toBeVisible();
  await captureScreen(page, 'log-review');
  await findButton(page, /laundry/)
    .first()
    .click();
  await captureScreen(page, 'log-review-editing');
});

test('voice problems', async ({ openApp }) => {
  const { alex } = await createCouple();
  const page = await openApp(alex, { speech: ' ' });
  await findButton(page, 'Log by voice').click();
  await expect(page.getByRole('timer')).toContainText('0:01');
  await findButton(page, 'Stop recording').click();
  await expect(findText(page, 'I didn’t catch anything')).toBeVisible();
  await captureScreen(page, 'log-silence');
  await stallRequests(page, '/transcriptions');
  await findButton(page, 'Try again').click();
  await findButton(page, 'Stop recording').click();
  await expect(findText(page, 'Writing that down')).toBeVisible();
  await captureScreen(page, 'log-transcribing');

  const deniedPage = await openApp(alex, { permissions: [] });
  await findButton(deniedPage, 'Log by voice').click();
  await expect(findButton(deniedPage, 'Open settings')).toBeVisible();
  await captureScreen(deniedPage, 'log-microphone-denied');
});

test('history', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex, { path: '/history' });
  await expect(findText(page, 'Today')).toBeVisible();
  await captureScreen(page, 'history');
  await findButton(page, / · /).first().click();
  await captureScreen(page, 'history-entry-menu');
  await findButton(page, 'Edit').click();
  await captureScreen(page, 'history-edit-entry');
  await findButton(page, 'Close').click();
  await findButton(page, 'Area').click();
  await captureScreen(page, 'history-area-filter');
});

test('history without entries', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex, { path: '/history' });
  await expect(findText(page, 'A quiet week here')).toBeVisible();
  await captureScreen(page, 'history-empty');
  await failRequests(page, '/entries');
  await findButton(page, 'Earlier week').click();
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'history-error');
  await stallRequests(page, '/entries');
  await findButton(page, 'Earlier week').click();
  await captureScreen(page, 'history-loading');
});
