import {
  callApi,
  captureScreen,
  createCouple,
  createDemoCouple,
  createSoloAccount,
  expect,
  findButton,
  findField,
  findText,
  selectTab,
  test,
} from '../support/index.mjs';

test('thank-you list and sheet', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex, { path: '/thank-yous' });
  await expect(findText(page, /For the coffee/)).toBeVisible();
  await captureScreen(page, 'thankYous-list');
  await findButton(page, 'Thank Sam').click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'thankYous-sheet');
  await page.context().setOffline(true);
  await findField(page, 'In your own words').fill('In the rain, too.');
  await findButton(page, 'Send thank-you').click();
  await captureScreen(page, 'thankYous-offline');
});

test('received thank-you', async ({ openApp }) => {
  const { alex } = await createDemoCouple();
  const { results } = await callApi(alex, 'GET', '/thank-yous');
  const { id } = results.find(({ entry }) => entry?.title === 'Cleaned the oven');
  const page = await openApp(alex, { path: `/thank-yous/${id}` });
  await expect(findButton(page, 'Send one back')).toBeVisible();
  await captureScreen(page, 'thankYous-received');
});

test('heart in History', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex, { path: '/history' });
  await findButton(page, /^Say thanks for/)
    .first()
    .click();
  await captureScreen(page, 'thankYous-heart');
});

test('thank-yous while empty and solo', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex, { path: '/thank-yous' });
  await expect(findText(page, 'No thank-yous yet')).toBeVisible();
  await captureScreen(page, 'thankYous-empty');
  await findButton(page, 'Thank Sam').click();
  await findButton(page, 'Send thank-you').click();
  await captureScreen(page, 'thankYous-sheet-invalid');

  const soloPage = await openApp(await createSoloAccount(), { path: '/thank-yous' });
  await expect(findButton(soloPage, 'Invite your partner')).toBeVisible();
  await captureScreen(soloPage, 'thankYous-solo');
  await selectTab(soloPage, 'Add');
  await findButton(soloPage, /^Thank-you/).click();
  await captureScreen(soloPage, 'thankYous-sheet-solo');
});
