import { randomUUID } from 'node:crypto';
import {
  callApi,
  captureScreen,
  createCouple,
  createDemoCouple,
  createRecord,
  createSoloAccount,
  expect,
  failRequests,
  findButton,
  findField,
  findText,
  selectTab,
  SERVER_URL,
  stallRequests,
  test,
} from '../support/index.mjs';

const TIMELINE_PATH = '/connect/feelings';

test('feeling form', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex, { path: TIMELINE_PATH });
  await expect(findText(page, /^One word is enough/)).toBeVisible();
  await captureScreen(page, 'feelings-empty');
  await findButton(page, 'Share a feeling').click();
  await findButton(page, 'Share with Sam').click();
  await captureScreen(page, 'feelings-form-invalid');
  for (const name of ['Overwhelmed', '4, A lot', 'A hand']) {
    await page.getByRole('radio', { name }).click();
  }
  await findText(page, 'How are you, really?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'feelings-form');
});

test('received feeling', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex);
  await expect(findText(page, 'Sam is feeling tired')).toBeVisible();
  await captureScreen(page, 'feelings-home-card');
  await findText(page, 'Sam is feeling tired').click();
  await captureScreen(page, 'feelings-received');
  await findButton(page, 'Write your own').click();
  await findField(page, 'Your reply').fill('Hug on its way. I’ll do the early shift tomorrow.');
  await captureScreen(page, 'feelings-reply-sheet');
  await findButton(page, 'Send reply').click();
  await expect(findButton(page, 'Send reply')).toBeHidden();
  await captureScreen(page, 'feelings-replied');
});

test('timeline and own feelings', async ({ openApp }) => {
  const page = await openApp((await createDemoCouple()).alex, { path: TIMELINE_PATH });
  await expect(findText(page, 'You felt overwhelmed')).toBeVisible();
  await captureScreen(page, 'feelings-timeline');
  await findText(page, 'You felt overwhelmed').click();
  await captureScreen(page, 'feelings-own');
  await findButton(page, 'Back').click();
  await findText(page, 'You felt anxious').click();
  await captureScreen(page, 'feelings-private');
});

test('feeling queued, then rejected', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex);
  await findButton(page, 'Share a feeling').click();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Lonely' }).click();
  await findButton(page, 'Share with Sam').click();
  await selectTab(page, 'Connect');
  await captureScreen(page, 'feelings-offline');
  await page.route(`${SERVER_URL}/api/v1/feelings`, (route) => {
    const body = route.request().postDataJSON();
    return route.continue({ postData: body ? { ...body, coupleId: randomUUID() } : undefined });
  });
  await page.context().setOffline(false);
  await expect(findButton(page, 'Discard')).toBeVisible();
  await captureScreen(page, 'feelings-failed');
});

test('feeling from a long name, then withdrawn', async ({ openApp }) => {
  const partnerName = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff J';
  const { alex, sam } = await createCouple({ partnerName });
  const fields = { emotion: 'frustrated', intensity: 5, need: 'space' };
  const { id } = await createRecord(sam, '/feelings', fields);
  const page = await openApp(alex, { path: `/feelings/${id}` });
  await expect(findButton(page, 'Write your own')).toBeVisible();
  await captureScreen(page, 'feelings-long-name');
  await callApi(sam, 'PATCH', `/feelings/${id}`, { isPrivate: true });
  await expect(findText(page, 'This isn’t here anymore.')).toBeVisible();
  await captureScreen(page, 'feelings-withdrawn');
});

test('feelings while solo, loading and failing', async ({ openApp }) => {
  const soloPage = await openApp(await createSoloAccount(), { path: '/express-feeling' });
  await expect(findButton(soloPage, 'Invite your partner')).toBeVisible();
  await captureScreen(soloPage, 'feelings-solo');

  const beforeLoad = (page) => stallRequests(page, '/feelings');
  const page = await openApp((await createCouple()).alex, { path: TIMELINE_PATH, beforeLoad });
  await expect(findField(page, 'Loading')).toBeVisible();
  await captureScreen(page, 'feelings-loading');
  await failRequests(page, '/feelings');
  await page.reload();
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'feelings-error');
});
