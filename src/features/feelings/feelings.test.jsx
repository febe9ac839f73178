import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse, createFakeServer } from '../../../dev/fakeServer';
import {
  buildPairedUser,
  buildSoloUser,
  COUPLE_ID,
  PARTNER_ID,
  USER_ID,
} from '../../../tests/records';
import { advanceTime, renderApp, setIsOnline } from '../../../tests/renderApp';

function buildFeeling(fields) {
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    coupleId: COUPLE_ID,
    userId: PARTNER_ID,
    emotion: 'tired',
    intensity: 3,
    need: 'hug',
    note: null,
    isPrivate: false,
    createdAt,
    postedAt: createdAt,
    reply: null,
    ...fields,
  };
}

function createFeelingServer(feelings = []) {
  const server = createFakeServer();
  server.setRecordDefaults('feelings', buildFeeling({ userId: USER_ID }));
  server.addRecords('feelings', feelings);
  return server;
}

function renderTimeline(feelings) {
  return renderApp({ server: createFeelingServer(feelings), path: 'connect/feelings' });
}

async function pressTexts(...texts) {
  for (const text of texts) {
    fireEvent.press(await screen.findByText(text));
    await advanceTime(1);
  }
}

test('a solo user is asked to invite a partner', async () => {
  await renderApp({ user: buildSoloUser(), path: 'express-feeling' });

  expect(await screen.findByText('Invite your partner')).toBeOnTheScreen();
});

test('a double tap shares one feeling', async () => {
  const { server } = await renderTimeline();
  await pressTexts('Share a feeling', 'Sad');

  const shareButton = screen.getByText('Share with Sam');
  fireEvent.press(shareButton);
  fireEvent.press(shareButton);
  await advanceTime(1);

  expect(server.listRecords('feelings')).toMatchObject([{ emotion: 'sad', isPrivate: false }]);
});

test('a feeling shared offline is sent on reconnect', async () => {
  const { server } = await renderTimeline();
  await pressTexts('Share a feeling');
  await setIsOnline(false);
  await pressTexts('Calm', 'Share with Sam');
  await screen.findByText('Waiting to sync');

  await setIsOnline(true);

  expect(server.listRecords('feelings')).toMatchObject([{ emotion: 'calm' }]);
});

test('Undo turns a shared feeling back into the draft', async () => {
  const { server } = await renderTimeline();
  await pressTexts('Share a feeling', 'Sad');
  fireEvent.changeText(screen.getByLabelText('Note'), 'I miss the old house');

  await pressTexts('Share with Sam', 'Undo', 'Share a feeling');

  expect(server.listRecords('feelings')).toEqual([]);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('I miss the old house');
});

test('a draft for an earlier partner is not offered to a new one', async () => {
  const { server } = await renderApp({ path: 'express-feeling' });
  fireEvent.changeText(await screen.findByLabelText('Note'), 'I miss you');
  fireEvent.press(screen.getByLabelText('Close'));
  server.setHandler('get', '/me', () => ({ data: buildPairedUser({ coupleId: randomUUID() }) }));
  server.publishEvent('me');
  await advanceTime(100);

  await pressTexts('Share a feeling');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('Edit turns a rejected thank-you back into the draft', async () => {
  const { server } = await renderApp({ path: 'thank-yous' });
  server.setHandler('post', '/thank-yous', () => buildErrorResponse(400, 'invalid'));
  await pressTexts('Thank Sam');
  fireEvent.changeText(await screen.findByLabelText('In your own words'), 'For the tea');
  await pressTexts('Send thank-you');
  await advanceTime(1000);

  await pressTexts('Edit');

  expect(await screen.findByDisplayValue('For the tea')).toBeOnTheScreen();
});

test('asking for a hand leads on to a help request', async () => {
  await renderTimeline();

  await pressTexts('Share a feeling', 'Overwhelmed', 'A hand', 'Share with Sam');

  expect(await screen.findByText('Ask for help')).toBeOnTheScreen();
});

test('a feeling from the timeline opens offline', async () => {
  await renderTimeline([buildFeeling()]);
  await screen.findByText('Sam is feeling tired');
  await setIsOnline(false);

  await pressTexts('Sam is feeling tired');

  expect(screen.getByText('Hug on its way')).toBeOnTheScreen();
});

test('a feeling beyond the loaded pages is requested by its id', async () => {
  const feeling = buildFeeling();
  const server = createFeelingServer([feeling]);
  server.setHandler('get', '/feelings', () => ({ data: { results: [], next: null } }));

  await renderApp({ server, path: `feelings/${feeling.id}` });

  expect(await screen.findByText('Sam is feeling tired')).toBeOnTheScreen();
});

test('a reply that fails to send keeps its text', async () => {
  const feeling = buildFeeling();
  const { server } = await renderTimeline([feeling]);
  server.setHandler('put', `/feelings/${feeling.id}/reply`, () => buildErrorResponse(500, 'error'));
  await pressTexts('Sam is feeling tired');
  fireEvent.press(await screen.findByLabelText('Write your own'));
  fireEvent.changeText(await screen.findByLabelText('Your reply'), 'Home by six');

  await pressTexts('Send reply');

  expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Home by six');
});

test('Home requests no feelings or thank-yous until they are needed', async () => {
  const { server } = await renderApp();
  await screen.findByText('Thank Sam');

  const urls = ['/feelings', '/thank-yous', '/thanked-entries'];
  expect(urls.flatMap((url) => server.listRequests('get', url))).toEqual([]);
});
