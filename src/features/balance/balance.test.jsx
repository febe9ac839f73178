import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse, createFakeServer } from '../../../dev/fakeServer';
import { buildHelpRequest } from '../../../tests/helpRequests';
import {
  buildEntry,
  buildPairedUser,
  buildSoloUser,
  PARTNER_ID,
  USER_ID,
} from '../../../tests/records';
import { advanceTime, renderApp, setIsOnline } from '../../../tests/renderApp';

/** A server on which the user has logged 100 minutes and the partner 40. */
function createImbalancedServer() {
  const server = createFakeServer();
  const entries = [buildEntry({ minutes: 100 }), buildEntry({ minutes: 40, userId: PARTNER_ID })];
  const suggestions = [
    buildHelpRequest(),
    buildHelpRequest({ task: 'Walk the dog', phrase: 'walk the dog', minutes: 25 }),
  ];
  server.addRecords('entries', entries);
  server.setRecordDefaults('help-requests', buildHelpRequest());
  server.setHandler('get', '/help-request-suggestions', () => ({ data: { results: suggestions } }));
  server.setHandler('get', '/balance', () => ({
    data: {
      weekKey: entries[0].weekKey,
      imbalanceFlag: true,
      heavierUserId: USER_ID,
      minutesByUser: { [USER_ID]: 100, [PARTNER_ID]: 40 },
      minutesByTag: {},
      minutesByArea: {},
    },
  }));
  return server;
}

function renderBalance() {
  return renderApp({ server: createImbalancedServer(), path: 'balance' });
}

async function pressButton(label) {
  fireEvent.press(await screen.findByLabelText(label));
  await advanceTime(50);
}

test('the chip counts an entry that is waiting to sync', async () => {
  await renderApp({ server: createImbalancedServer() });
  await screen.findByLabelText('Balance: You 71% · Sam 29% this week');
  await setIsOnline(false);

  fireEvent.changeText(screen.getByLabelText('What you did'), 'cooked for 20 min');
  await pressButton('Save');

  expect(screen.getByLabelText('Balance: You 75% · Sam 25% this week')).toBeOnTheScreen();
});

test('the chip in words shows no percentage', async () => {
  const user = buildPairedUser({ balanceChipStyle: 'words' });
  await renderApp({ server: createImbalancedServer(), user });

  expect(await screen.findByLabelText('Balance: You’re carrying more this week')).toBeOnTheScreen();
});

test('the chip tells a failed request from an empty week', async () => {
  const server = createFakeServer();
  server.setHandler('get', '/entries', () => buildErrorResponse(400, 'invalid'));
  await renderApp({ server });

  expect(await screen.findByText('Balance didn’t load')).toBeOnTheScreen();
});

test('one tap sends the task that the card shows', async () => {
  const { server } = await renderBalance();
  await pressButton('Suggest a different task');

  await pressButton('Ask Sam');

  expect(server.listRecords('help-requests')).toMatchObject([
    { task: 'Walk the dog', minutes: 25 },
  ]);
});

test('a send that is repeated after a failure keeps its id', async () => {
  const { server } = await renderBalance();
  server.setHandler('post', '/help-requests', () => buildErrorResponse(504, 'unknown'));

  await pressButton('Ask Sam');
  await pressButton('Ask Sam');

  const [first, second] = server.listRequests('post', '/help-requests');
  expect(second.body.id).toBe(first.body.id);
});

test('an edited suggestion keeps the fields that were not changed', async () => {
  const { server } = await renderBalance();
  await pressButton('Edit request');
  await pressButton('More time');

  await pressButton('Ask Sam');

  expect(server.listRecords('help-requests')).toMatchObject([
    { task: 'Cook dinner', minutes: 45, window: 'tonight' },
  ]);
});

test('a request that was pushed offers no share sheet', async () => {
  await renderBalance();

  await pressButton('Ask Sam');

  await screen.findByText('Sent to Sam');
  expect(screen.queryByLabelText('Send as a message')).toBeNull();
});

test('an open Balance shows the invitation when the couple ends', async () => {
  const { server } = await renderBalance();
  await pressButton('Ask Sam');
  await screen.findByText('Sent to Sam');

  server.setHandler('get', '/me', () => ({ data: buildSoloUser() }));
  act(() => server.publishEvent('me'));

  expect(await screen.findByText('Invite your partner to see your split.')).toBeOnTheScreen();
});
