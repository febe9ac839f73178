import { expect } from '@playwright/test';
import { findButton, findField } from './page.mjs';

// Where the preview's notification stand-in keeps its state.
const STATE_KEY = 'evenkeel.notifications';

/** Sets the permission that the phone starts with. Call it from `beforeLoad`. */
export function setNotificationPermission(page, permission) {
  return page.addInitScript(
    ([key, state]) => sessionStorage.setItem(key, sessionStorage.getItem(key) ?? state),
    [STATE_KEY, JSON.stringify({ permission })],
  );
}

/** Waits until the pending notifications, earliest first, match the partial `expected` ones. */
export async function expectPendingNotifications(page, expected) {
  await expect.poll(() => listPendingNotifications(page)).toMatchObject(expected);
}

export async function listPendingNotifications(page) {
  const state = await page.evaluate((key) => JSON.parse(sessionStorage.getItem(key)), STATE_KEY);
  return (state?.pending ?? []).sort((first, second) => first.fireAt - second.fireAt);
}

export function findNotifications(page) {
  return page.getByRole('article', { name: 'Notification' });
}

/** Adds a to-do in the open To-dos tab, with the reminder preset `presetLabel` if given. */
export async function addTodo(page, title, presetLabel) {
  await findField(page, 'New to-do').fill(title);
  if (presetLabel) await findButton(page, presetLabel).click();
  await findButton(page, 'Add to-do').click();
}

/** Completes the two steps of "Pick a time", keeping the offered day. */
export async function pickTime(page, time) {
  await findButton(page, 'Pick a time').click();
  await page.getByRole('dialog', { name: 'Which day?' }).getByText('Done').click();
  await findField(page, 'Time').fill(time);
  await page.getByRole('dialog', { name: 'What time?' }).getByText('Done').click();
}
