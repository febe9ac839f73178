import { findButton, findField } from './page.mjs';

export const MOMENTS_PATH = '/connect/moments';
export const CORRUPT_PHOTO = Buffer.from('not an image');

/** Attaches the PNG in `buffer` to the open moment form. */
export async function choosePhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'Choose a photo').click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await findButton(page, 'Remove photo').waitFor();
}

export async function fillMomentForm(page, { text, photo }) {
  await findButton(page, 'Add a moment').click();
  await findField(page, 'Your moment').fill(text);
  await choosePhoto(page, photo);
}
