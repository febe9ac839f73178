import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildErrorResponse, createFakeServer } from '../../dev/fakeServer';
import { createFakeAdapters } from '../../tests/fakes';
import { buildEntry, buildPairedUser, PARTNER_ID, USER_ID } from '../../tests/records';
import { createSessionManager } from './createSessionManager';

let server;
let deviceAdapters;
let manager;

const getSession = () => manager.store.getState().session;

async function launchApp() {
  manager = await createSessionManager({ serverUrl: 'https://evenkeel.test', deviceAdapters });
}

async function sendQueuedWrites() {
  getSession().writeQueue.resumeSending();
  await jest.advanceTimersByTimeAsync(2000);
}

function queueEntry() {
  const body = buildEntry({ doneAt: '2026-01-12T04:50:00.000Z' });
  const operation = { type: 'create', resource: 'entries', recordId: body.id, body };
  getSession().writeQueue.enqueueOperation(operation);
}

async function expireSessionWithQueuedEntry() {
  queueEntry();
  server.setHandler('post', '/entries', () => buildErrorResponse(401, 'session_ended'));
  await sendQueuedWrites();
  server.setHandler('post', '/entries', undefined);
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createFakeServer();
  deviceAdapters = { ...createFakeAdapters(), network: server.network };
  await launchApp();
  await manager.signIn({ token: 'first', user: buildPairedUser() });
  await jest.advanceTimersByTimeAsync(2000);
});

test('queued entries survive a restart and sync once each', async () => {
  Array.from({ length: 3 }, queueEntry);
  await launchApp();

  await sendQueuedWrites();

  expect(server.listRequests('post', '/entries')).toHaveLength(3);
});

test('a second launch in the same runtime stops the first launch’s queue', async () => {
  queueEntry();
  server.setHandler('post', '/entries', () => buildErrorResponse(503, 'unavailable'));
  await sendQueuedWrites();
  const requestCount = server.listRequests('post', '/entries').length;

  await launchApp();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(server.listRequests('post', '/entries')).toHaveLength(requestCount);
});

test('a 401 signs the user out', async () => {
  await expireSessionWithQueuedEntry();
  expect(getSession().userId).toBeNull();
});

test('after a 401, the next sign-in sends the entry with its capture time', async () => {
  await expireSessionWithQueuedEntry();

  await manager.signIn({ token: 'second', user: buildPairedUser() });
  await sendQueuedWrites();

  expect(server.listRecords('entries')).toMatchObject([{ doneAt: '2026-01-12T04:50:00.000Z' }]);
});

test('another user on the phone has none of the queued entries', async () => {
  await expireSessionWithQueuedEntry();

  await manager.signIn({ token: 'second', user: buildPairedUser({ id: PARTNER_ID }) });

  expect(getSession().writeQueue.store.getState().operations).toEqual([]);
});

test('signing out removes the read cache', async () => {
  const cacheKey = `evenkeel.${USER_ID}.cache`;
  expect(await AsyncStorage.getItem(cacheKey)).not.toBeNull();

  await manager.signOut();
  await jest.advanceTimersByTimeAsync(2000);

  expect(await AsyncStorage.getItem(cacheKey)).toBeNull();
});

test('signing out clears the notifications', async () => {
  const clearAllNotifications = jest.spyOn(deviceAdapters.notifications, 'clearAllNotifications');
  await manager.signOut();
  expect(clearAllNotifications).toHaveBeenCalled();
});

test('an offline sign-out is revoked after a restart', async () => {
  await manager.signOutAndRevoke();
  server.setHandler('post', '/auth/logout', () => Promise.reject(new Error('offline')));
  await expect(manager.revokeQueuedTokens()).rejects.toThrow('network_error');
  server.setHandler('post', '/auth/logout', () => ({ status: 204 }));

  await launchApp();
  await manager.revokeQueuedTokens();

  expect(server.listRequests('post', '/auth/logout')).toHaveLength(2);
});

test.each([204, 401])('a revocation answered with %i is not sent again', async (status) => {
  server.setHandler('post', '/auth/logout', () => ({ status }));
  await manager.signOutAndRevoke();

  await manager.revokeQueuedTokens();
  await manager.revokeQueuedTokens();

  expect(server.listRequests('post', '/auth/logout')).toHaveLength(1);
});

test('a queue of an unknown format version is left untouched', async () => {
  await AsyncStorage.setItem(`evenkeel.${USER_ID}.queue`, '{"version":2}');
  await expect(launchApp()).rejects.toThrow('version 2');
});
