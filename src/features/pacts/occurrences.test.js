import { applyOperations } from '../../offline/applyOperations';
import {
  getOccurrenceState,
  listCompletionEntries,
  listDayOccurrences,
  mergeOccurrences,
  selectAlerts,
} from './occurrences';

const DATE = '2027-03-23';
const PACT = { id: 'pact', title: 'Pickup', ownerUserId: 'alex' };
const ALERT_FIELDS = {
  pactId: PACT.id,
  date: DATE,
  startsAt: '2027-03-23T14:00:00Z',
  alertAt: '2027-03-23T13:30:00Z',
  isProvisional: false,
};
const OPEN_OCCURRENCE = {
  ...ALERT_FIELDS,
  ownerUserId: 'alex',
  isSkipped: false,
  completion: null,
};
const COMPLETION = { entryId: 'entry', userId: 'alex' };
const ENTRY = { id: 'entry', userId: 'alex', pactId: PACT.id, date: DATE };
const QUEUED_DONE = { type: 'create', recordId: 'entry', status: 'pending', body: ENTRY };
const QUEUED_UNDO = { type: 'delete', recordId: 'entry', status: 'pending' };

function buildOccurrences(fields, operations = []) {
  const results = [{ ...OPEN_OCCURRENCE, ...fields }];
  const records = listCompletionEntries(results);
  const entries = applyOperations({ records, fetchedAt: 0, operations });
  return mergeOccurrences({ results, pacts: [PACT] }, entries);
}

test('an open occurrence alerts its owner', () => {
  expect(selectAlerts(buildOccurrences(), 'alex')).toEqual([{ ...ALERT_FIELDS, title: 'Pickup' }]);
});

test.each([
  ['taken by the partner', { ownerUserId: 'sam' }, []],
  ['skipped', { isSkipped: true }, []],
  ['completed', { completion: COMPLETION }, []],
  ['completed in the queue', {}, [QUEUED_DONE]],
  ['completed since the fetch', {}, [{ ...QUEUED_DONE, status: 'synced', response: ENTRY }]],
])('an occurrence that is %s has no alert', (_state, fields, operations) => {
  expect(selectAlerts(buildOccurrences(fields, operations), 'alex')).toEqual([]);
});

test.each([
  ['a queued completion is undone', {}, [QUEUED_DONE, QUEUED_UNDO]],
  ['a stored completion is undone', { completion: COMPLETION }, [QUEUED_UNDO]],
  ['the server rejects its completion', {}, [{ ...QUEUED_DONE, status: 'failed' }]],
])('an occurrence is open after %s', (_cause, fields, operations) => {
  const [occurrence] = buildOccurrences(fields, operations);

  expect(getOccurrenceState(occurrence)).toBe('open');
});

test('the partner’s stored completion takes precedence over a queued one', () => {
  const completion = { entryId: 'partner-entry', userId: 'sam' };

  const [occurrence] = buildOccurrences({ completion }, [QUEUED_DONE]);

  expect(occurrence.completion).toEqual(completion);
});

test('a provisional occurrence has an alert', () => {
  const alerts = selectAlerts(buildOccurrences({ isProvisional: true }), 'alex');

  expect(alerts).toMatchObject([{ isProvisional: true }]);
});

test('a provisional occurrence is not listed on its day', () => {
  expect(listDayOccurrences(buildOccurrences({ isProvisional: true }), DATE)).toEqual([]);
});
