import { readFileSync } from 'node:fs';
import {
  captureScreen,
  createCouple,
  createDemoCouple,
  createSoloAccount,
  expect,
  failRequests,
  findButton,
  findText,
  stallRequests,
  test,
} from '../support/index.mjs';
import { CORRUPT_PHOTO, fillMomentForm, MOMENTS_PATH as path } from '../support/moments.mjs';

async function renderDemoPicture(page) {
  await page.setContent(readFileSync('server/dev/demo/pictures/summit.svg', 'utf8'));
  return page.locator('svg').screenshot();
}

test('moments', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).sam, { path });
  await expect(findText(page, '18 moments, kept safe')).toBeVisible();
  await captureScreen(page, 'moments-jar');
  await findButton(page, 'Shake').click();
  await expect(findText(page, 'Remember this?')).toBeVisible();
  await captureScreen(page, 'moments-drawn');
  await findButton(page, 'Close').click();
  await findButton(page, /See all/).click();
  await captureScreen(page, 'moments-all');
  await findButton(page, /We missed the ferry/).click();
  await captureScreen(page, 'moments-own');
  await findButton(page, 'View photo full screen').click();
  await captureScreen(page, 'moments-photo');
});

test('moments form', async ({ openApp, page: picturePage }) => {
  const photo = await renderDemoPicture(picturePage);
  const page = await openApp((await createCouple()).alex, { path });
  await expect(findText(page, 'Your jar is waiting')).toBeVisible();
  await captureScreen(page, 'moments-empty');
  await findButton(page, 'Add a moment').click();
  await captureScreen(page, 'moments-form');
  await findButton(page, 'Close').click();
  await fillMomentForm(page, { text: 'The first snow, at midnight.', photo: CORRUPT_PHOTO });
  await findButton(page, 'Drop it in the jar').click();
  await expect(findText(page, 'Your words are safe in the jar.')).toBeVisible();
  await captureScreen(page, 'moments-photo-rejected');
  await findButton(page, 'Remove photo').click();
  await fillMomentForm(page, { text: 'Made it to the top.', photo });
  await captureScreen(page, 'moments-form-photo');
  await stallRequests(page, '/moments/');
  await findButton(page, 'Drop it in the jar').click();
  await captureScreen(page, 'moments-uploading');
  await page.context().setOffline(true);
  await findButton(page, /See all/).click();
  await captureScreen(page, 'moments-offline');
});

for (const [state, interceptRequests, findIndicator] of [
  ['loading', stallRequests, (page) => page.getByRole('progressbar')],
  ['error', failRequests, (page) => findText(page, 'That didn’t load')],
]) {
  test(`moments ${state}`, async ({ openApp }) => {
    const beforeLoad = (page) => interceptRequests(page, '/moments');
    const page = await openApp((await createCouple()).alex, { path, beforeLoad });
    await expect(findIndicator(page)).toBeVisible();
    await captureScreen(page, `moments-${state}`);
  });
}

test('moments solo', async ({ openApp }) => {
  const page = await openApp(await createSoloAccount(), { path });
  await expect(findText(page, 'A jar for the two of you')).toBeVisible();
  await captureScreen(page, 'moments-solo');
});
