import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse, createFakeServer } from '../../../dev/fakeServer';
import { buildSoloUser, COUPLE_ID, PARTNER_ID, USER_ID } from '../../../tests/records';
import { advanceTime, renderApp } from '../../../tests/renderApp';

const PROPOSAL = {
  id: '44444444-4444-4444-8444-444444444444',
  coupleId: COUPLE_ID,
  title: 'Pickup',
  ownerUserId: USER_ID,
  weekdays: [2],
  time: '15:00',
  alertLeadMin: 30,
  minutes: 40,
  area: 'chores',
  tag: 'rhythm',
  icon: 'dishes',
  status: 'proposed',
  revision: 3,
  lastChange: 'proposed',
  changedBy: PARTNER_ID,
  proposedBy: PARTNER_ID,
  agreedBy: [PARTNER_ID],
  agreedOn: null,
  previousTerms: null,
};
const AGREE_URL = `/pacts/${PROPOSAL.id}/agree`;

let server;

beforeEach(() => {
  server = createFakeServer();
});

function renderPactsTab(pact) {
  server.addRecords('pacts', [pact]);
  return renderApp({ server, path: 'plans' });
}

async function pressByLabel(...labels) {
  for (const label of labels) {
    fireEvent.press(await screen.findByLabelText(label));
    await advanceTime(1);
  }
}

async function fillNewPactTitle() {
  await renderApp({ server, path: 'plans' });
  await pressByLabel('Make your first pact');
  fireEvent.changeText(await screen.findByLabelText('What needs doing?'), 'Pickup');
}

test('a solo user is invited to pair', async () => {
  await renderApp({ path: 'pacts/new', user: buildSoloUser() });

  expect(await screen.findByText('Better with two')).toBeOnTheScreen();
});

test('a pact without a weekday has a field error', async () => {
  await fillNewPactTitle();

  await pressByLabel('Propose to Sam');

  expect(screen.getByText('Pick at least 1.')).toBeOnTheScreen();
});

test('a draft survives closing the form', async () => {
  await fillNewPactTitle();

  await pressByLabel('Close', 'Make your first pact');

  expect(screen.getByLabelText('What needs doing?')).toHaveDisplayValue('Pickup');
});

test('a retried proposal repeats its id', async () => {
  server.setHandler('post', '/pacts', () => buildErrorResponse(500, 'error'));
  await fillNewPactTitle();

  await pressByLabel('Tuesday', 'Propose to Sam', 'Propose to Sam');

  const [first, second] = server.listRequests('post', '/pacts');
  expect(second.body.id).toBe(first.body.id);
});

test('agreeing names the revision on screen', async () => {
  await renderPactsTab(PROPOSAL);

  await pressByLabel('Agree');

  expect(server.listRequests('post', AGREE_URL)).toMatchObject([{ body: { revision: 3 } }]);
});

test('a stale revision is explained', async () => {
  server.setHandler('post', AGREE_URL, () => buildErrorResponse(409, 'stale_revision'));
  await renderPactsTab(PROPOSAL);

  await pressByLabel('Agree');

  expect(await screen.findByText('This pact just changed. Take another look.')).toBeOnTheScreen();
});

test('only the changed terms of an edit are listed', async () => {
  const previousTerms = { ...PROPOSAL, weekdays: [1, 3] };

  await renderPactsTab({ ...PROPOSAL, lastChange: 'edited', previousTerms });

  expect(await screen.findByLabelText(/: was /)).toHaveAccessibleName(
    'Days: was Mon, Wed, now Every Tuesday',
  );
});

test('the unread card of a deleted pact says that it ended', async () => {
  const item = { id: PROPOSAL.id, itemId: PROPOSAL.id, createdAt: new Date().toISOString() };
  server.addRecords('unread-items', [{ ...item, kind: 'pact_update' }]);
  server.addRecords('pacts', [{ ...PROPOSAL, status: 'ended', lastChange: 'deleted' }]);

  await renderApp({ server });

  expect(await screen.findByText('Sam ended a pact')).toBeOnTheScreen();
});
