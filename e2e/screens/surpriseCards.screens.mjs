import {
  captureScreen,
  createCouple,
  createDemoCouple,
  createSoloAccount,
  expect,
  failRequests,
  findButton,
  findField,
  findText,
  test,
} from '../support/index.mjs';

const path = '/connect/cards';

test('opening a card', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex, {
    path,
    reducedMotion: 'no-preference',
    beforeLoad: (newPage) => newPage.clock.install(),
  });
  await expect(findButton(page, 'Reveal')).toBeVisible();
  await captureScreen(page, 'cards-tab');
  await findButton(page, 'A card from Sam').click();
  await captureScreen(page, 'cards-sealed');

  await page.clock.pauseAt(Date.now() + 5000);
  await findButton(page, 'Reveal').click();
  await expect(async () => {
    await page.clock.runFor(20);
    expect(await findText(page, 'Here it comes…').count()).toBe(1);
  }).toPass();
  await page.clock.runFor(1200);
  // captureScreen runs axe, which needs a running clock.
  await page.screenshot({ path: 'build/screenshots/cards-opening.png' });
  await page.clock.resume();

  await expect(findButton(page, 'Write one back')).toBeVisible();
  await captureScreen(page, 'cards-revealed');
  await findButton(page, 'Back').click();
  await findText(page, /Rough week/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'cards-collection');
});

test('writing a card', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex, { path: '/cards/new' });
  await expect(findField(page, 'Your message')).toBeVisible();
  await captureScreen(page, 'cards-form');
  await page.getByRole('radio', { name: 'Hearts' }).click();
  await findField(page, 'Your message').fill('Look in the freezer, behind the peas.');
  await findButton(page, 'Seal and send').click();
  await findButton(page, 'Reveal').click();
  await expect(findText(page, /the moment Sam taps/)).toBeVisible();
  await captureScreen(page, 'cards-awaiting-partner');
  await findButton(page, 'Your card for Sam').click();
  await page.context().setOffline(true);
  await findButton(page, 'Delete card').click();
  await captureScreen(page, 'cards-delete-offline');
});

test('empty', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex, { path });
  await expect(findText(page, 'Surprise Sam')).toBeVisible();
  await captureScreen(page, 'cards-empty');
});

test('solo', async ({ openApp }) => {
  const page = await openApp(await createSoloAccount(), { path });
  await expect(findText(page, 'Surprises for two')).toBeVisible();
  await captureScreen(page, 'cards-solo');
});

test('error', async ({ openApp }) => {
  const beforeLoad = (newPage) => failRequests(newPage, '/surprise-cards');
  const page = await openApp((await createCouple()).alex, { path, beforeLoad });
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'cards-unloaded-error');
});
