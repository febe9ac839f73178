import {
  callApi,
  captureScreen,
  createCouple,
  createDemoCouple,
  createSoloAccount,
  expect,
  findButton,
  findText,
  SERVER_URL,
  test,
} from '../support/index.mjs';

test('stories', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex, { path: '/stories' });
  await expect(
    findButton(page, /· Private/)
      .nth(2)
      .locator('img'),
  ).toBeVisible();
  await captureScreen(page, 'stories');
  await findButton(page, /· Private/)
    .first()
    .click();
  await expect(page.getByAltText('A picture of your week')).toBeVisible();
  await captureScreen(page, 'stories-detail');
  await findButton(page, 'Delete story').click();
  await captureScreen(page, 'stories-delete');
});

for (const [status, expectedTitle] of [
  ['pending', 'Writing your story'],
  ['failed', 'This story didn’t come together'],
]) {
  test(`${status} story`, async ({ openApp }) => {
    const { alex } = await createDemoCouple();
    const json = await callApi(alex, 'GET', '/stories');
    json.results[0].status = status;
    const beforeLoad = (page) =>
      page.route(`${SERVER_URL}/api/v1/stories`, (route) => route.fulfill({ json }));
    const page = await openApp(alex, { path: '/stories', beforeLoad });
    await expect(findText(page, expectedTitle)).toBeVisible();
    await captureScreen(page, `stories-${status}`);
  });
}

test('no stories', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex, { path: '/stories' });
  await expect(findText(page, 'No story just yet')).toBeVisible();
  await captureScreen(page, 'stories-empty');

  const soloPage = await openApp(await createSoloAccount(), { path: '/stories' });
  await expect(findButton(soloPage, 'Invite your partner')).toBeVisible();
  await captureScreen(soloPage, 'stories-solo');
});
