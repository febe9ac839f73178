import { randomUUID } from 'node:crypto';
import { SERVER_URL, TIMEZONE } from './environment.mjs';

export const PASSWORD = 'correct horse battery';

/** Calls the API as `account`, which is `{ token, user }` or null. */
export async function callApi(account, method, path, body) {
  const response = await fetch(`${SERVER_URL}/api/v1${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

/** Creates a record with a new id in the account's couple. */
export function createRecord(account, path, fields) {
  const body = { id: randomUUID(), coupleId: account.user.coupleId, ...fields };
  return callApi(account, 'POST', path, body);
}

export function createEntry(account, fields) {
  const defaults = { source: 'text', doneAt: new Date().toISOString() };
  return createRecord(account, '/entries', { ...defaults, ...fields });
}

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export async function createSoloAccount({ timezone = TIMEZONE, ...profile } = {}) {
  const credentials = { email: generateEmail(), password: PASSWORD, timezone };
  const account = await callApi(null, 'POST', '/auth/signup', credentials);
  const user = await callApi(account, 'PATCH', '/me', { displayName: 'Alex', ...profile });
  return { ...account, user };
}

/** Resolves to the accounts `{ alex, sam }` of a couple without any records. */
export async function createCouple({ timezone = TIMEZONE, partnerName = 'Sam' } = {}) {
  const [alex, sam] = await Promise.all([
    createSoloAccount({ timezone }),
    createSoloAccount({ timezone, displayName: partnerName }),
  ]);
  const { inviteCode } = await callApi(alex, 'POST', '/couples', { timezone });
  sam.user = await callApi(sam, 'POST', '/couples/join', { code: inviteCode });
  alex.user = await callApi(alex, 'GET', '/me');
  return { alex, sam };
}

/** Resolves to `{ alex, sam }` of a new copy of the demo couple. */
export function createDemoCouple() {
  return callApi(null, 'POST', '/dev/demo-couples', { timezone: TIMEZONE });
}
