import { callApi, createCouple, expect, findButton, findText, test } from './support/index.mjs';

function generateIdeas(account) {
  const body = { coupleId: account.user.coupleId, budget: 'low', city: '' };
  return callApi(account, 'POST', '/date-ideas/generate', body);
}

test('interests chosen on the screen shape the five ideas', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex, { path: '/date-ideas' });
  await page.getByRole('checkbox', { name: 'Cooking' }).click();

  await findButton(page, 'Get five ideas').click();

  await expect(findButton(page, /^Save /)).toHaveCount(5);
  await expect(findText(page, /Alex.*cooking|cooking.*Alex/i).first()).toBeVisible();
});

test('a saved idea appears in the partner’s list', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  const [{ title }] = (await generateIdeas(alex)).results;
  const samPage = await openApp(sam, { path: '/date-ideas/saved' });
  const alexPage = await openApp(alex, { path: '/date-ideas' });

  await findButton(alexPage, `Save ${title}`).click();

  await expect(findText(samPage, title)).toBeVisible();
});

test('a sixth generation shows the limit without a request', async ({ openApp }) => {
  const { alex } = await createCouple();
  for (let count = 0; count < 5; count += 1) await generateIdeas(alex);
  const page = await openApp(alex, { path: '/date-ideas' });
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await findButton(page, 'Five new ideas').click();

  await expect(findText(page, /That’s today’s five rounds/)).toBeVisible();
  expect(requestUrls.filter((url) => url.endsWith('/generate'))).toEqual([]);
});

test('a swipe from the edge returns from the preferences to the ideas', async ({ openApp }) => {
  const { alex } = await createCouple();
  await generateIdeas(alex);
  const page = await openApp(alex, { path: '/date-ideas' });
  await findButton(page, /^Change budget and city/).click();

  await page.mouse.move(4, 400);
  await page.mouse.down();
  await page.mouse.move(200, 400, { steps: 10 });
  await page.mouse.up();

  await expect(findButton(page, /^Save /)).toHaveCount(5);
});
