import { createCoupleWithMinutes } from './support/balance.mjs';
import { createEntry, expect, findButton, findText, test } from './support/index.mjs';

test('only the partner at 71% sees the Ask for help card', async ({ openApp }) => {
  const { alex, sam } = await createCoupleWithMinutes({ alexMinutes: 100, samMinutes: 40 });

  const alexPage = await openApp(alex);
  await findButton(alexPage, 'Balance: You 71% · Sam 29% this week').click();
  await expect(findText(alexPage, 'You’re carrying more this week')).toBeVisible();
  await expect(findText(alexPage, '71%')).toBeVisible();
  await expect(findText(alexPage, 'Ask for help')).toBeVisible();

  const samPage = await openApp(sam, { path: '/balance' });
  await expect(findText(samPage, 'I can take something')).toBeVisible();
  await expect(findText(samPage, 'Ask for help')).toBeHidden();
});

test('an open Balance follows the partner’s new entry', async ({ openApp }) => {
  const { alex, sam } = await createCoupleWithMinutes({ alexMinutes: 100, samMinutes: 40 });
  const page = await openApp(alex, { path: '/balance' });
  await expect(findText(page, 'Ask for help')).toBeVisible();

  await createEntry(sam, { title: 'Mowed the lawn', minutes: 60 });

  await expect(findText(page, 'You’re on an even keel this week')).toBeVisible();
  await expect(findText(page, 'Ask for help')).toBeHidden();
});
