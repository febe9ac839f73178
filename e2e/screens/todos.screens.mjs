import {
  captureScreen,
  createDemoCouple,
  createSoloAccount,
  expect,
  failRequests,
  findButton,
  findField,
  findText,
  selectTab,
  stallRequests,
  test,
} from '../support/index.mjs';
import { addTodo, pickTime, setNotificationPermission } from '../support/reminders.mjs';

const path = '/plans/todos';

test('to-do list', async ({ openApp }) => {
  const beforeLoad = (newPage) => setNotificationPermission(newPage, 'granted');
  const page = await openApp((await createDemoCouple()).alex, { path, beforeLoad });
  await expect(findText(page, 'Anytime')).toBeVisible();
  await captureScreen(page, 'todos-list');
  await findField(page, 'New to-do').fill('Defrost the soup');
  await captureScreen(page, 'todos-typing');
  await pickTime(page, '23:15');
  await captureScreen(page, 'todos-quiet-hours');
  await findButton(page, 'Add to-do').click();
  await page.getByRole('checkbox', { name: 'Call the dentist' }).click();
  await captureScreen(page, 'todos-completed');
  await selectTab(page, 'Home');
  await findButton(page, 'Done: Defrost the soup').scrollIntoViewIfNeeded();
  await captureScreen(page, 'todos-home');
});

test('to-do editor', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex, { path });
  await findButton(page, /^Renew the car/).click();
  await captureScreen(page, 'todos-editor');
  await findButton(page, /^Reminder/).click();
  await captureScreen(page, 'todos-editor-presets');
  await findButton(page, /^This evening/).click();
  await findButton(page, /^Reminder/).click();
  await pickTime(page, '08:00');
  await findField(page, 'What needs doing').fill('');
  await findButton(page, 'Save').click();
  await captureScreen(page, 'todos-editor-invalid');
});

test('to-dos empty, finished, offline and denied', async ({ openApp }) => {
  const beforeLoad = (newPage) => setNotificationPermission(newPage, 'denied');
  const page = await openApp(await createSoloAccount(), { path, beforeLoad });
  await expect(findText(page, 'Get it out of your head')).toBeVisible();
  await captureScreen(page, 'todos-empty');
  await addTodo(page, 'Buy stamps');
  await page.getByRole('checkbox', { name: 'Buy stamps' }).click();
  await captureScreen(page, 'todos-all-done');
  await page.context().setOffline(true);
  await addTodo(page, 'Ask the landlord about the radiator in the back bedroom', 'Tomorrow');
  await captureScreen(page, 'todos-offline-denied');
});

test('to-dos loading', async ({ openApp }) => {
  const beforeLoad = (newPage) => stallRequests(newPage, '/todos');
  const page = await openApp(await createSoloAccount(), { path, beforeLoad });
  await expect(findField(page, 'New to-do')).toBeVisible();
  await captureScreen(page, 'todos-loading');
});

test('to-dos error', async ({ openApp }) => {
  const beforeLoad = (newPage) => failRequests(newPage, '/todos');
  const page = await openApp(await createSoloAccount(), { path, beforeLoad });
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'todos-error');
});
