import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { buildErrorResponse, createFakeServer } from '../../dev/fakeServer';
import { createApiClient } from './createApiClient';
import { createRefreshScheduler } from './createRefreshScheduler';
import { createQueryClient, STALE_TIME_MS } from './queryCache';

const WEEK_KEY = '2026-W03';
const DISHES = { id: 'dishes', weekKey: WEEK_KEY, minutes: 10 };
const LAUNDRY = { id: 'laundry', weekKey: WEEK_KEY, minutes: 20 };
const SETTLE_TIME_MS = 1000;

beforeEach(() => jest.useFakeTimers());

/** Observes a week that holds DISHES. */
async function observeWeek() {
  const server = createFakeServer();
  server.addRecords('entries', [DISHES]);
  const { sendRequest } = createApiClient({ serverUrl: '', ...server.network });
  const queryClient = createQueryClient();
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: ['/entries', { weekKey: WEEK_KEY }],
    queryFn: () => sendRequest({ url: '/entries' }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    meta: { resources: ['entries'], isUpdatedByRecord: true },
  });
  observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
  const scheduleRefresh = createRefreshScheduler({ queryClient, sendRequest });

  return {
    server,
    queryClient,
    sendRequest,
    receiveEvent: ({ id }) => scheduleRefresh({ resource: 'entries', id }),
    completeWrite: (response) =>
      scheduleRefresh({ resource: 'entries', id: response.id, write: { response } }),
    countListRequests: () => server.listRequests('get', '/entries').length,
    async readEntries() {
      await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
      return observer.getCurrentResult().data.pages[0].results;
    },
  };
}

test('an event adds its record without refetching the list', async () => {
  const week = await observeWeek();
  week.server.addRecords('entries', [LAUNDRY]);
  week.receiveEvent(LAUNDRY);
  expect(await week.readEntries()).toEqual([LAUNDRY, DISHES]);
  expect(week.countListRequests()).toBe(1);
});

test('an event for a deleted record removes it', async () => {
  const week = await observeWeek();
  await week.sendRequest({ method: 'delete', url: '/entries/dishes' });
  week.receiveEvent(DISHES);
  expect(await week.readEntries()).toEqual([]);
});

test('a record that moved to another week leaves the list', async () => {
  const week = await observeWeek();
  week.server.addRecords('entries', [{ ...DISHES, weekKey: '2026-W02' }]);
  week.receiveEvent(DISHES);
  expect(await week.readEntries()).toEqual([]);
});

test('an own write and its event update the list from the response', async () => {
  const week = await observeWeek();
  week.completeWrite(LAUNDRY);
  week.receiveEvent(LAUNDRY);
  expect(await week.readEntries()).toEqual([LAUNDRY, DISHES]);
  expect(week.server.listRequests('get', '/entries/laundry')).toEqual([]);
});

test('a second event after an own write requests the record', async () => {
  const week = await observeWeek();
  week.server.addRecords('entries', [{ ...DISHES, minutes: 30 }]);
  week.completeWrite({ ...DISHES, minutes: 15 });
  week.receiveEvent(DISHES);
  week.receiveEvent(DISHES);
  expect(await week.readEntries()).toEqual([{ ...DISHES, minutes: 30 }]);
});

test('a slow response does not overwrite a later change', async () => {
  const week = await observeWeek();
  const respondSlowly = () =>
    new Promise((resolve) => setTimeout(resolve, 500, { data: { ...DISHES, minutes: 15 } }));
  week.server.setHandler('get', '/entries/dishes', respondSlowly);
  week.receiveEvent(DISHES);
  await jest.advanceTimersByTimeAsync(100);
  week.server.setHandler('get', '/entries/dishes', () => ({ data: { ...DISHES, minutes: 30 } }));
  week.receiveEvent(DISHES);
  expect(await week.readEntries()).toEqual([{ ...DISHES, minutes: 30 }]);
});

test('events for several records refetch the list once', async () => {
  const week = await observeWeek();
  week.server.addRecords('entries', [LAUNDRY]);
  week.receiveEvent(DISHES);
  week.receiveEvent(LAUNDRY);
  expect(await week.readEntries()).toEqual([DISHES, LAUNDRY]);
  expect(week.countListRequests()).toBe(2);
});

test('a failed request for the record refetches the list', async () => {
  const week = await observeWeek();
  week.server.addRecords('entries', [LAUNDRY]);
  week.server.setHandler('get', '/entries/laundry', () => buildErrorResponse(503, 'unavailable'));
  week.receiveEvent(LAUNDRY);
  expect(await week.readEntries()).toEqual([DISHES, LAUNDRY]);
});

test('a stale list is refetched, which recovers a record whose event was lost', async () => {
  const week = await observeWeek();
  week.server.addRecords('entries', [LAUNDRY]);
  await jest.advanceTimersByTimeAsync(STALE_TIME_MS);
  week.receiveEvent(DISHES);
  expect(await week.readEntries()).toEqual([DISHES, LAUNDRY]);
});

test('a query that depends on the resource is refetched', async () => {
  const week = await observeWeek();
  const queryFn = jest.fn(() => ({}));
  const options = { queryKey: ['/balance'], queryFn, meta: { resources: ['balance', 'entries'] } };
  new QueryObserver(week.queryClient, options).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
  week.receiveEvent(DISHES);
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
  expect(queryFn).toHaveBeenCalledTimes(2);
});
