import { SERVER_URL } from './environment.mjs';

/** Tabs stay mounted while hidden, so text is matched only where it is visible. */
export function findText(page, text) {
  return page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}

export function findButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export function findField(page, name) {
  return page.getByLabel(name, { exact: true }).filter({ visible: true });
}

/** Selects an item of the floating bar or of a tab strip, with or without its unread mark. */
export function selectTab(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}(, new)?$`) }).click();
}

export async function openDrawerDestination(page, name) {
  await findButton(page, 'Open menu').click();
  await page.getByRole('link', { name }).click();
}

/** Answers requests whose API path starts with `path` with a 500. */
export function failRequests(page, path) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route(`${SERVER_URL}/api/v1${path}**`, (route) =>
    route.fulfill({ status: 500, headers }),
  );
}

/** Leaves requests whose API path starts with `path` unanswered. */
export function stallRequests(page, path) {
  return page.route(`${SERVER_URL}/api/v1${path}**`, () => {});
}
