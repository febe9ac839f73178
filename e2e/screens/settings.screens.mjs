import {
  captureScreen,
  createCouple,
  createSoloAccount,
  expect,
  findButton,
  findField,
  findText,
  test,
} from '../support/index.mjs';

test('paired', async ({ openApp }) => {
  const { alex } = await createCouple({ timezone: 'America/New_York' });
  const page = await openApp(alex, { path: '/settings' });
  await expect(findText(page, 'The two of you')).toBeVisible();
  await captureScreen(page, 'settings-top');
  await findText(page, /^Evenkeel \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-bottom');
  await findButton(page, /^Time zone/).click();
  await findField(page, 'Search for a city').fill('zzzz');
  await expect(findText(page, 'No match yet')).toBeVisible();
  await captureScreen(page, 'settings-timezone-empty');
  await findField(page, 'Search for a city').fill('port');
  await expect(findText(page, 'Porto Velho')).toBeVisible();
  await captureScreen(page, 'settings-timezone');
  await findText(page, 'Porto Velho').click();
  await expect(findButton(page, /^Time zone.*Porto Velho/)).toBeVisible();
});

test('other devices', async ({ openApp }) => {
  const page = await openApp(await createSoloAccount(), { path: '/settings' });
  await findButton(page, 'Sign out other devices').click();
  await captureScreen(page, 'settings-other-devices');
  await findButton(page, 'Sign them out').click();
  await expect(findText(page, 'Your other devices are signed out')).toBeVisible();
});

test('solo and offline with a long name', async ({ openApp }) => {
  const displayName = 'Bartholomew Featherstonehaugh-Cholmondeley Junior';
  const account = await createSoloAccount({ displayName, interests: ['Hiking', 'jazz'] });
  const page = await openApp(account, { path: '/settings' });
  await findButton(page, /^Edit profile/).click();
  await findButton(page, 'More, or add your own').click();
  await findText(page, 'High').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-profile');
  await findButton(page, 'Close').click();
  await page.context().setOffline(true);
  await captureScreen(page, 'settings-solo-offline');
  await findButton(page, /^Appearance/).click();
  await captureScreen(page, 'settings-appearance');
});
