import { completeProfile, createInvite, signUpByEmail } from './support/accounts.mjs';
import {
  callApi,
  createEntry,
  createRecord,
  createSoloAccount,
  expect,
  findButton,
  findField,
  findText,
  test,
} from './support/index.mjs';

test('two new users pair by code, and both Homes name the partner', async ({ openApp }) => {
  const [alexPage, samPage] = await Promise.all([openApp(null), openApp(null)]);
  await signUpByEmail(alexPage);
  await completeProfile(alexPage, 'Alex');
  const code = await createInvite(alexPage);

  await signUpByEmail(samPage);
  await completeProfile(samPage, 'Sam');
  await findButton(samPage, 'I have an invite code').click();
  await findField(samPage, 'Invite code').fill(
    `${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase(),
  );
  await findButton(samPage, 'Join Alex').click();

  await expect(findText(samPage, 'You and Alex')).toBeVisible();
  await expect(findText(alexPage, 'You and Sam')).toBeVisible();
});

test('an invite link survives sign-up and needs one confirmation', async ({ openApp }) => {
  const { inviteCode } = await callApi(await createSoloAccount(), 'POST', '/couples', {});
  const page = await openApp(null, { path: `/join/${inviteCode}` });
  await signUpByEmail(page);
  await completeProfile(page, 'Sam');
  await findButton(page, 'Join Alex').click();
  await expect(findText(page, 'You and Alex')).toBeVisible();
});

test('a solo user who joins keeps their records and loses only their own code', async ({
  openApp,
}) => {
  const [alex, sam, kim] = await Promise.all(
    ['Alex', 'Sam', 'Kim'].map((displayName) => createSoloAccount({ displayName })),
  );
  for (const title of ['Dishes', 'Laundry', 'Groceries']) await createEntry(sam, { title });
  for (const title of ['Buy a gift', 'Call the bank']) await createRecord(sam, '/todos', { title });
  const { inviteUrl } = await callApi(alex, 'POST', '/couples', {});
  const countRecords = async (account, path) =>
    (await callApi(account, 'GET', path)).results.length;

  const page = await openApp(sam, { path: '/pair' });
  const ownCode = await createInvite(page);
  await findButton(page, 'I have an invite code').click();
  await findField(page, 'Invite code').fill(ownCode);
  await expect(findText(page, /That’s your own code/)).toBeVisible();
  await findField(page, 'Invite code').fill(inviteUrl);
  await findButton(page, 'Join Alex').click();
  await expect(findText(page, 'You and Alex')).toBeVisible();

  expect(await countRecords(alex, '/entries')).toBe(3);
  expect([await countRecords(sam, '/todos'), await countRecords(alex, '/todos')]).toEqual([2, 0]);
  await expect(callApi(kim, 'POST', '/couples/join', { code: ownCode })).rejects.toThrow(
    'invite_not_found',
  );
});
