import * as fc from 'fast-check';
import { buildApiError, createQueueHarness } from '../../tests/createQueueHarness';

const FAULTS = ['none', 'none', 'offline', 'lostResponse', 'serverError', 'unauthorized'];
const STATUSES_BY_FAULT = { offline: null, serverError: 503, unauthorized: 401 };

/** A server with the API's idempotency rules, whose requests meet `faults` in order. */
function createUnreliableServer(faults) {
  const minutesById = new Map();
  const deletedIds = new Set();
  const remainingFaults = [...faults];

  function commitRequest({ method, url, data }) {
    const id = url.split('/')[2] ?? data.id;
    if (method === 'delete') {
      deletedIds.add(id);
      minutesById.delete(id);
      return undefined;
    }
    if (deletedIds.has(id)) throw buildApiError(410);
    if (method === 'patch' && !minutesById.has(id)) throw buildApiError(404, 'not_found');
    if (method === 'patch' || !minutesById.has(id)) minutesById.set(id, data.minutes);
    return { id, minutes: minutesById.get(id) };
  }

  async function sendRequest(request) {
    const fault = remainingFaults.shift();
    if (fault in STATUSES_BY_FAULT) throw buildApiError(STATUSES_BY_FAULT[fault]);
    if (request.signal.aborted) throw buildApiError(null);
    const response = commitRequest(request);
    await new Promise((resolve) => setTimeout(resolve, 200));
    if (fault === 'lostResponse' || request.signal.aborted) throw buildApiError(null);
    return response;
  }

  return { minutesById, sendRequest, clearFaults: () => remainingFaults.splice(0) };
}

const stepArbitrary = fc.record({
  action: fc.constantFrom('create', 'create', 'edit', 'edit', 'undo', 'restart'),
  recordIndex: fc.nat(),
  minutes: fc.integer({ min: 1, max: 600 }),
  waitMs: fc.constantFrom(0, 100, 1500),
});

function runStep({ harness, expectedMinutesById, newId, step: { action, recordIndex, minutes } }) {
  const id = [...expectedMinutesById.keys()][recordIndex % expectedMinutesById.size];
  if (action === 'restart') {
    harness.restartQueue();
  } else if (action === 'create' || !id) {
    harness.enqueueWrite('create', newId, { body: { id: newId, minutes } });
    expectedMinutesById.set(newId, minutes);
  } else if (action === 'edit') {
    harness.enqueueWrite('update', id, { body: { minutes } });
    expectedMinutesById.set(id, minutes);
  } else {
    harness.enqueueWrite('delete', id);
    expectedMinutesById.delete(id);
  }
}

async function checkScenario(steps, faults) {
  const server = createUnreliableServer(faults);
  const harness = createQueueHarness(server.sendRequest);
  const expectedMinutesById = new Map();

  for (const [index, step] of steps.entries()) {
    runStep({ harness, expectedMinutesById, newId: `entry-${index}`, step });
    await jest.advanceTimersByTimeAsync(step.waitMs);
    const displayed = harness.listRecords().map(({ id, minutes }) => [id, minutes]);
    expect(new Map(displayed)).toEqual(expectedMinutesById);
  }

  // Signing in again after a 401 also restarts the queue.
  server.clearFaults();
  harness.restartQueue();
  await jest.runAllTimersAsync();
  expect(server.minutesById).toEqual(expectedMinutesById);
}

test('random writes, restarts and faults lose and duplicate nothing', async () => {
  jest.useFakeTimers();
  const steps = fc.array(stepArbitrary, { maxLength: 25, size: 'max' });
  const faults = fc.array(fc.constantFrom(...FAULTS), { maxLength: 30, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, faults, checkScenario), { seed: 20270108, numRuns: 200 });
});
