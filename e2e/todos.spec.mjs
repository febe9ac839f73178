import {
  callApi,
  createSoloAccount,
  expect,
  findButton,
  findField,
  findText,
  selectTab,
  SERVER_URL,
  test,
} from './support/index.mjs';
import {
  addTodo,
  expectPendingNotifications,
  findNotifications,
  pickTime,
} from './support/reminders.mjs';

const TODOS_WITH_CLOCK = { path: '/plans/todos', beforeLoad: (page) => page.clock.install() };

test('only the reminder of the remaining to-do fires', async ({ openApp }) => {
  const page = await openApp(await createSoloAccount(), TODOS_WITH_CLOCK);
  await addTodo(page, 'Call the dentist', 'In 1 hour');
  await addTodo(page, 'Water the plants', 'This evening');
  await expectPendingNotifications(page, [
    { body: 'When you’re ready: Call the dentist' },
    { body: 'When you’re ready: Water the plants' },
  ]);

  await page.getByRole('checkbox', { name: 'Call the dentist' }).click();
  await expect(findText(page, 'Done today')).toBeVisible();
  await page.clock.fastForward('02:00:00');
  await expect(findNotifications(page)).toHaveCount(0);

  await page.clock.fastForward('05:00:00');
  await expect(findNotifications(page)).toHaveText([/When you’re ready: Water the plants/]);
});

test('offline changes decide which reminders fire after a restart', async ({ openApp }) => {
  const page = await openApp(await createSoloAccount(), TODOS_WITH_CLOCK);
  for (const title of ['Pay rent', 'Buy stamps', 'Book the vet']) {
    await addTodo(page, title, 'This evening');
  }
  await expect(findText(page, 'Waiting to sync')).toHaveCount(0);

  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await page.getByRole('checkbox', { name: 'Pay rent' }).click();
  await expect(findText(page, 'Done today')).toBeVisible();
  await findButton(page, /^Buy stamps/).click();
  await findButton(page, 'Delete').click();
  await findButton(page, /^Book the vet/).click();
  await findButton(page, /^Reminder/).click();
  await pickTime(page, '20:00');
  await findButton(page, 'Save').click();
  await page.reload();

  await expect(findButton(page, /^Book the vet/)).toBeVisible();
  const fireAt = await page.evaluate(() => new Date().setHours(20, 0, 0, 0));
  await expectPendingNotifications(page, [{ fireAt, body: 'When you’re ready: Book the vet' }]);
});

test('a completed to-do can be logged as an entry', async ({ openApp }) => {
  const account = await createSoloAccount();
  const page = await openApp(account);
  await selectTab(page, 'Add');
  await findButton(page, /^To-do/).click();
  await expect(findField(page, 'New to-do')).toBeFocused();
  await page.keyboard.type('Mow the lawn\n');

  await page.getByRole('checkbox', { name: 'Mow the lawn' }).click();
  await findButton(page, 'Log it').click();

  await expect
    .poll(async () => (await callApi(account, 'GET', '/entries')).results)
    .toMatchObject([{ title: 'Mow the lawn', source: 'todo' }]);
});
