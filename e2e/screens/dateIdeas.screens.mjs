import {
  captureScreen,
  createCouple,
  createDemoCouple,
  createSoloAccount,
  expect,
  findButton,
  findText,
  test,
} from '../support/index.mjs';

test('date ideas', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex, { path: '/date-ideas' });
  await expect(findButton(page, 'Five new ideas')).toBeVisible();
  await captureScreen(page, 'dateIdeas');
  await findButton(page, /^Change budget/).click();
  await captureScreen(page, 'dateIdeas-preferences');
  await findButton(page, 'Back').click();
  await findButton(page, 'Saved ideas').click();
  await expect(findButton(page, /from saved$/).first()).toBeVisible();
  await captureScreen(page, 'dateIdeas-saved');
  await findButton(page, 'Back').click();
  for (const remainingText of [
    /^3 rounds/,
    /^2 rounds/,
    /^1 round/,
    /^More rounds/,
    /five rounds/,
  ]) {
    await expect(findButton(page, 'Five new ideas')).not.toHaveAttribute('aria-busy', 'true');
    await findButton(page, 'Five new ideas').click();
    await expect(findText(page, remainingText)).toBeVisible();
  }
  await captureScreen(page, 'dateIdeas-limit');
  await page.context().setOffline(true);
  await captureScreen(page, 'dateIdeas-offline');
});

test('no date ideas', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex, { path: '/date-ideas' });
  await expect(findButton(page, 'Get five ideas')).toBeVisible();
  await captureScreen(page, 'dateIdeas-first-use');
  await findButton(page, 'Saved ideas').click();
  await expect(findText(page, 'Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'dateIdeas-saved-empty');

  const soloPage = await openApp(await createSoloAccount(), { path: '/date-ideas' });
  await expect(findButton(soloPage, 'Invite your partner')).toBeVisible();
  await captureScreen(soloPage, 'dateIdeas-solo');
});
