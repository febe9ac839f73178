import {
  captureScreen,
  createSoloAccount,
  expect,
  findButton,
  findField,
  findText,
  test,
} from '../support/index.mjs';
import {
  addTodo,
  expectPendingNotifications,
  findNotifications,
  setNotificationPermission,
} from '../support/reminders.mjs';

const path = '/settings/reminders';

test('reminder settings', async ({ openApp }) => {
  const page = await openApp(await createSoloAccount(), { path });
  await expect(findButton(page, 'Turn on notifications')).toBeVisible();
  await captureScreen(page, 'reminders-opt-in');
  await findButton(page, 'Turn on notifications').click();
  await findButton(page, /^From/).click();
  await findField(page, 'Time').fill('21:30');
  await captureScreen(page, 'reminders-time-picker');
  await findButton(page, 'Done').click();
  await page.getByRole('switch', { name: 'Evening reminder' }).click();
  await expect(findText(page, /^9:30\sPM$/)).toBeVisible();
  await captureScreen(page, 'reminders-settings');
});

test('reminder settings while denied and offline', async ({ openApp }) => {
  const beforeLoad = (newPage) => setNotificationPermission(newPage, 'denied');
  const page = await openApp(await createSoloAccount(), { path, beforeLoad });
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByRole('radio', { name: 'Direct' }).click();
  await captureScreen(page, 'reminders-denied');
  await page.context().setOffline(true);
  await captureScreen(page, 'reminders-offline');
});

test('delivered reminder and push', async ({ openApp }) => {
  const beforeLoad = (newPage) => newPage.clock.install();
  const page = await openApp(await createSoloAccount(), { path: '/plans/todos', beforeLoad });
  await addTodo(page, 'Call the dentist', 'In 1 hour');
  await expectPendingNotifications(page, [{ title: 'Your to-do' }]);
  await page.clock.fastForward('01:00:00');
  const push = { title: 'Sam', body: 'Added a moment', data: { kind: 'moment' } };
  await page.evaluate((fields) => window.fakePush.sendPush(fields), push);
  await expect(findNotifications(page)).toHaveCount(2);
  await captureScreen(page, 'reminders-delivered');
});
