import { readFileSync } from 'node:fs';
import {
  createCouple,
  createRecord,
  expect,
  findButton,
  findText,
  test,
} from './support/index.mjs';
import {
  choosePhoto,
  CORRUPT_PHOTO,
  fillMomentForm,
  MOMENTS_PATH as path,
} from './support/moments.mjs';

const PHOTO = readFileSync('assets/icon.png');
const PHOTO_WIDTH = 1024;
const THUMBNAIL_WIDTH = 640;

function findPhoto(container) {
  return container.getByRole('img', { name: 'Photo', exact: true });
}

test('a photo added offline opens full screen for the partner', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  const [alexPage, samPage] = [await openApp(alex, { path }), await openApp(sam, { path })];
  await fillMomentForm(alexPage, { text: 'First snow', photo: PHOTO });
  await alexPage.context().setOffline(true);
  await findButton(alexPage, 'Drop it in the jar').click();
  await expect(findText(alexPage, 'Waiting to sync')).toBeVisible();
  await alexPage.context().setOffline(false);

  await findButton(samPage, /See all/).click();
  await findButton(samPage, /First snow/).click();
  await findButton(samPage, 'View photo full screen').click();

  const viewer = samPage.getByRole('dialog', { name: 'Full-screen photo' });
  await expect(findPhoto(viewer)).toHaveJSProperty('naturalWidth', PHOTO_WIDTH);
});

test('a rejected photo can be replaced without typing the text again', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex, { path });
  await fillMomentForm(page, { text: 'First snow', photo: CORRUPT_PHOTO });
  await findButton(page, 'Drop it in the jar').click();
  await expect(findText(page, 'We couldn’t read that photo. Try another one.')).toBeVisible();

  await findButton(page, 'Choose another').click();
  await choosePhoto(page, PHOTO);
  await findButton(page, 'Save').click();

  const latestMoment = findButton(page, /First snow/);
  await expect(findPhoto(latestMoment)).toHaveJSProperty('naturalWidth', THUMBNAIL_WIDTH);
});

test('a second shake draws another moment, offline too', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  await createRecord(alex, '/moments', { text: 'First snow' });
  await createRecord(sam, '/moments', { text: 'First picnic' });
  const page = await openApp(alex, { path, reducedMotion: 'no-preference' });
  const drawnText = page.getByRole('dialog').getByText(/^First/);
  await findButton(page, 'Shake').click();
  const expectedText =
    (await drawnText.textContent()) === 'First snow' ? 'First picnic' : 'First snow';

  await page.context().setOffline(true);
  await findButton(page, 'Shake again').click();

  await expect(drawnText).toHaveText(expectedText);
});
