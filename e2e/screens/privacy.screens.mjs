import {
  callApi,
  captureScreen,
  createCouple,
  createDemoCouple,
  createSoloAccount,
  expect,
  failRequests,
  findButton,
  findText,
  test,
} from '../support/index.mjs';

test('privacy, export and deletion', async ({ openApp }) => {
  const { alex } = await createCouple();
  const page = await openApp(alex, { path: '/settings' });
  await findButton(page, /^Privacy/).click();
  await captureScreen(page, 'privacy-overview');
  await findText(page, /^Export your data, unpair/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-overview-bottom');
  await findButton(page, 'Back').click();

  await findButton(page, 'Delete account').click();
  await captureScreen(page, 'privacy-delete');
  await findButton(page, /^Export my data first/).click();
  await captureScreen(page, 'privacy-export');
  await findButton(page, 'Back').click();
  await findButton(page, 'Delete my account').click();
  await captureScreen(page, 'privacy-delete-confirm');
});

test('unpairing from a partner with a long name', async ({ openApp }) => {
  const partnerName = 'Bartholomew Featherstonehaugh-Cholmondeley Junior';
  const { alex } = await createCouple({ partnerName });
  const page = await openApp(alex, { path: '/settings' });
  await findButton(page, 'Unpair').click();
  await captureScreen(page, 'privacy-unpair');
  await page.context().setOffline(true);
  await captureScreen(page, 'privacy-unpair-offline');
  await page.context().setOffline(false);
  await findButton(page, 'Unpair from Bartholomew').click();
  await captureScreen(page, 'privacy-unpair-confirm');
  await findButton(page, 'Unpair now').click();
  await expect(findText(page, 'You’re no longer paired')).toBeVisible();
  await captureScreen(page, 'privacy-unpair-done');
});

test('archive', async ({ openApp }) => {
  const { alex, sam } = await createDemoCouple();
  await callApi(sam, 'POST', '/couples/leave', { coupleId: sam.user.coupleId });
  const [archive] = (await callApi(alex, 'GET', '/archives')).results;
  const page = await openApp(alex, { path: '/settings' });
  await findButton(page, /^Archive/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'archive-settings');
  await findButton(page, /^Archive/).click();
  await captureScreen(page, 'archive-cover');

  for (const [label, name] of [
    ['Moments', 'moments'],
    ['Thank-yous', 'thank-yous'],
    ['Weekly stories', 'stories'],
  ]) {
    await findButton(page, label).click();
    await expect(page.getByLabel('Loading').filter({ visible: true })).toBeHidden();
    await captureScreen(page, `archive-${name}`);
    await findButton(page, 'Back').click();
  }
  await failRequests(page, `/archives/${archive.id}/gratitude`);
  await findButton(page, 'Gratitude').click();
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'archive-error');
  await findButton(page, 'Back').click();
  await findButton(page, 'Hide this archive').click();
  await captureScreen(page, 'archive-hide');
});

test('app lock', async ({ openApp }) => {
  const page = await openApp(await createSoloAccount(), { path: '/settings' });
  await page.getByRole('switch', { name: /^App lock/ }).click();
  await findButton(page, 'Recognize me').click();
  await expect(page.getByRole('switch', { name: /^App lock/ })).toBeChecked();
  await page.reload();
  await findButton(page, 'Cancel').click();
  await expect(findButton(page, 'Unlock')).toBeVisible();
  await captureScreen(page, 'privacy-app-lock');
});
