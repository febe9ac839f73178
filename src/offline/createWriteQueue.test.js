import { buildApiError, createQueueHarness } from '../../tests/createQueueHarness';

const ATTACHMENT = { fieldName: 'photo', file: { name: 'photo.jpg' } };

let sendRequest;
let harness;

function createRecord(id, fields) {
  return harness.enqueueWrite('create', id, { body: { id, title: 'Dishes' }, ...fields });
}

function listSentMethods() {
  return sendRequest.mock.calls.map(([request]) => request.method);
}

beforeEach(() => {
  jest.useFakeTimers();
  sendRequest = jest.fn(async ({ data }) => data);
  harness = createQueueHarness(sendRequest);
});
afterEach(() => harness.getQueue().closeQueue());

test('a queued record is displayed as pending', () => {
  createRecord('a');
  expect(harness.listRecords()).toMatchObject([{ title: 'Dishes', syncStatus: 'pending' }]);
});

test('a synced record completes a list that was fetched before it', async () => {
  createRecord('a');
  await jest.advanceTimersByTimeAsync(1);
  expect(harness.listRecords()).toEqual([{ id: 'a', title: 'Dishes' }]);
});

test('a list that was fetched later is displayed as it is', async () => {
  createRecord('a');
  await jest.advanceTimersByTimeAsync(5);
  expect(harness.listRecords({ fetchedAt: Date.now() })).toEqual([]);
});

test.each([null, 429, 503])('status %s is retried without a limit', async (status) => {
  sendRequest.mockRejectedValue(buildApiError(status));
  createRecord('a');
  await jest.advanceTimersByTimeAsync(30 * 60_000);
  expect(sendRequest.mock.calls.length).toBeGreaterThan(60);
});

test('a rejected record fails without blocking the next', async () => {
  sendRequest.mockRejectedValueOnce(buildApiError(400));
  createRecord('a');
  createRecord('b');
  await jest.advanceTimersByTimeAsync(1);
  expect(harness.listRecords().map((record) => record.syncStatus)).toEqual(['failed', undefined]);
});

test('editing a failed record sends the corrected create', async () => {
  sendRequest.mockRejectedValueOnce(buildApiError(400));
  createRecord('a');
  await jest.advanceTimersByTimeAsync(1);

  harness.enqueueWrite('update', 'a', { body: { title: 'Laundry' } });
  await jest.advanceTimersByTimeAsync(1);

  expect(sendRequest.mock.calls[1][0]).toMatchObject({
    method: 'post',
    data: { title: 'Laundry' },
  });
});

test('Undo during a create is sent after that create', async () => {
  sendRequest.mockRejectedValueOnce(buildApiError(null));
  createRecord('a');
  harness.enqueueWrite('delete', 'a');
  await jest.advanceTimersByTimeAsync(2000);
  expect(listSentMethods()).toEqual(['post', 'post', 'delete']);
});

test('a delete that is cancelled during its delay is never sent', async () => {
  const operationId = harness.enqueueWrite('delete', 'a', { delayMs: 7000 });
  await jest.advanceTimersByTimeAsync(6000);
  harness.getQueue().cancelOperation(operationId);
  await jest.advanceTimersByTimeAsync(6000);
  expect(sendRequest).not.toHaveBeenCalled();
});

test('a stalled upload does not block other records', async () => {
  sendRequest.mockReturnValueOnce(new Promise(() => {}));
  createRecord('a', { attachment: ATTACHMENT });
  await jest.advanceTimersByTimeAsync(1);
  createRecord('b');
  await jest.advanceTimersByTimeAsync(1);
  expect(harness.listRecords().map((record) => record.syncStatus)).toEqual(['pending', undefined]);
});

test('an uploaded attachment is deleted from the device', async () => {
  createRecord('a', { attachment: ATTACHMENT });
  await jest.advanceTimersByTimeAsync(1);
  expect(harness.files.deleteFile).toHaveBeenCalledWith(ATTACHMENT.file);
});
