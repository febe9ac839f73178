import {
  callApi,
  createCouple,
  createRecord,
  createSoloAccount,
  expect,
  findButton,
  findText,
  test,
} from './support/index.mjs';
import {
  addTodo,
  expectPendingNotifications,
  findNotifications,
  listPendingNotifications,
  setNotificationPermission,
} from './support/reminders.mjs';

async function preparePhone(page) {
  await page.clock.install();
  await setNotificationPermission(page, 'granted');
}

/** Runs in the page, whose zone is the couple's. */
function getNextTuesdayAlertTime() {
  const date = new Date();
  date.setHours(14, 30, 0, 0);
  while (date.getDay() !== 2 || date <= Date.now()) date.setDate(date.getDate() + 1);
  return date.getTime();
}

test('a pact alerts only its owner, at 14:30 on Tuesday', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  const options = { path: '/plans/pacts', beforeLoad: preparePhone };
  const [alexPage, samPage] = [await openApp(alex, options), await openApp(sam, options)];
  const advanceClocksTo = (instant) =>
    Promise.all([alexPage, samPage].map((page) => page.clock.pauseAt(instant)));
  const { id, revision } = await createRecord(alex, '/pacts', {
    title: 'Pickup',
    ownerUserId: alex.user.id,
    weekdays: [2],
    time: '15:00',
    alertLeadMin: 30,
  });
  await callApi(sam, 'POST', `/pacts/${id}/agree`, { revision });
  await expect
    .poll(async () => (await listPendingNotifications(alexPage))[0]?.body)
    .toBe('When you’re ready: Pickup in 30 min');
  const alertTime = await alexPage.evaluate(getNextTuesdayAlertTime);

  await advanceClocksTo(alertTime - 5000);
  await expect(findNotifications(alexPage)).toHaveCount(0);

  await advanceClocksTo(alertTime);
  await expect(findNotifications(alexPage)).toHaveText([/When you’re ready: Pickup in 30 min/]);
  await expect(findNotifications(samPage)).toHaveCount(0);
});

test('a snoozed reminder returns after a restart', async ({ openApp }) => {
  const options = { path: '/plans/todos', beforeLoad: preparePhone };
  const page = await openApp(await createSoloAccount(), options);
  await addTodo(page, 'Call the dentist', 'In 1 hour');
  await expectPendingNotifications(page, [{ title: 'Your to-do' }]);
  await page.clock.fastForward('01:00:00');

  await findButton(page, 'Snooze').click();
  await expect(findText(page, /^Snoozed until/)).toBeVisible();
  await page.reload();
  await expect(findButton(page, /^Call the dentist/)).toBeVisible();
  await expect(findNotifications(page)).toHaveCount(0);

  await page.clock.fastForward('15:00');
  await expect(findNotifications(page)).toHaveText([/Call the dentist/]);
});
