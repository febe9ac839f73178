import { act, screen } from '@testing-library/react-native';
import { createFakeServer } from '../../../dev/fakeServer';
import { createFakeAdapters } from '../../../tests/fakes';
import { USER_ID } from '../../../tests/records';
import { advanceTime, renderApp } from '../../../tests/renderApp';

const TODO = {
  id: '44444444-4444-4444-8444-444444444444',
  userId: USER_ID,
  title: 'Call the dentist',
  dueAt: null,
  remindAt: '2099-01-12T12:00:00Z',
  done: false,
  completedAt: null,
  createdAt: '2026-01-12T12:00:00Z',
};

async function launchApp({ permission = 'granted', launchData, path } = {}) {
  const server = createFakeServer();
  server.addRecords('todos', [TODO]);
  server.setHandler('put', '/me/push-token', () => ({ status: 204 }));
  const adapters = createFakeAdapters();
  adapters.notifications.setPermission(permission);
  if (launchData) adapters.notifications.tapNotification({ id: 'launch', data: launchData });
  await renderApp({ server, adapters, path });
  await advanceTime(100);
  return { server, ...adapters };
}

test('sends the push token once notifications are allowed', async () => {
  const { server, notifications } = await launchApp();

  const body = await notifications.getPushToken();
  expect(server.listRequests('put', '/me/push-token')).toMatchObject([{ body }]);
});

test('sends no push token while notifications are denied', async () => {
  const { server } = await launchApp({ permission: 'denied' });

  expect(server.listRequests('put', '/me/push-token')).toEqual([]);
});

test('a reminder that launches the app opens its to-do', async () => {
  await launchApp({ launchData: { kind: 'todo', todoId: TODO.id } });

  expect(await screen.findByDisplayValue('Call the dentist')).toBeOnTheScreen();
});

test('a push that launches the app opens its item', async () => {
  await launchApp({ launchData: { kind: 'help_request', itemId: 'request-1' } });

  expect(await screen.findByRole('tab', { name: 'Requests', selected: true })).toBeOnTheScreen();
});

test('a push that is tapped while the app runs opens its item', async () => {
  const { notifications } = await launchApp();

  act(() => notifications.tapNotification({ id: 'push', data: { kind: 'help_request' } }));

  expect(await screen.findByRole('tab', { name: 'Requests', selected: true })).toBeOnTheScreen();
});

test('Done on a notification completes its to-do', async () => {
  const { server, notifications } = await launchApp();

  act(() => notifications.tapNotification(notifications.getState().pending[0], 'done'));
  await advanceTime(100);

  expect(server.listRecords('todos')).toMatchObject([{ done: true }]);
});

test('the to-do list explains denied notifications', async () => {
  await launchApp({ permission: 'denied', path: 'plans/todos' });

  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
});
