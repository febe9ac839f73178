import {
  callApi,
  createCouple,
  expect,
  findButton,
  findField,
  findText,
  test,
} from './support/index.mjs';

const TAB_PATH = '/connect/questions';
const SPEECH = 'I love our long walks on Sunday morning';
const TRANSCRIPT_PATTERN = /Sunday morning/i;

async function getTodayQuestion(account) {
  return (await callApi(account, 'GET', '/questions')).results[0];
}

async function sendAnswer(account, text) {
  const { date } = await getTodayQuestion(account);
  const body = { coupleId: account.user.coupleId, text };
  return callApi(account, 'PUT', `/questions/${date}/answer`, body);
}

async function recordAnswer(page) {
  await findButton(page, 'Say it').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:0[4-9]/);
  await findButton(page, 'Stop recording').click();
}

test('the partner’s answer is hidden until a spoken answer is shared', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  await sendAnswer(sam, 'Your terrible puns');
  const page = await openApp(alex, { path: TAB_PATH, speech: SPEECH });
  await expect(findText(page, /Sam has answered/)).toBeVisible();
  await expect(page.getByText('Your terrible puns')).toHaveCount(0);

  await recordAnswer(page);
  await expect(findField(page, 'Transcript')).toHaveValue(TRANSCRIPT_PATTERN);
  await findButton(page, 'Share answer').click();

  await expect(findText(page, 'Your terrible puns')).toBeVisible();
  expect((await getTodayQuestion(alex)).ownAnswer.transcript).toMatch(TRANSCRIPT_PATTERN);
});

test('the partner can play an answer that was recorded offline', async ({ openApp }) => {
  const { alex, sam } = await createCouple();
  await sendAnswer(sam, 'Your terrible puns');
  const samPage = await openApp(sam, { path: TAB_PATH });
  const alexPage = await openApp(alex, { path: TAB_PATH, speech: SPEECH });
  await expect(findButton(alexPage, 'Say it')).toBeVisible();
  await alexPage.context().setOffline(true);
  await recordAnswer(alexPage);
  await expect(findText(alexPage, /Your recording is saved/)).toBeVisible();
  await alexPage.context().setOffline(false);
  await expect(findField(alexPage, 'Transcript')).toHaveValue(TRANSCRIPT_PATTERN);
  await findButton(alexPage, 'Share answer').click();

  await findButton(samPage, 'Play Alex’s answer').click();

  await expect(findButton(samPage, 'Pause Alex’s answer')).toBeVisible();
  await expect(findText(samPage, /^0:0[1-3]$/)).toBeVisible();
  await expect(findButton(samPage, 'Play Alex’s answer')).toBeVisible();
});

test('a typed draft survives a restart', async ({ openApp }) => {
  const page = await openApp((await createCouple()).alex);
  await findButton(page, /Today’s question/).click();
  await findField(page, 'Your answer').fill('Half a thought');

  await page.goto('/');
  await findButton(page, /Finish your answer/).click();

  await expect(findField(page, 'Your answer')).toHaveValue('Half a thought');
});
