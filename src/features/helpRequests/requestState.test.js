import { buildHelpRequest } from '../../../tests/helpRequests';
import { PARTNER_ID, USER_ID } from '../../../tests/records';
import {
  annotateRequest,
  buildInboxRows,
  hasReachedRequestLimit,
  listRequestActions,
} from './requestState';

const VIEW_CONTEXT = {
  userId: USER_ID,
  now: Date.parse('2027-01-12T14:00:00Z'),
  getDateOfInstant: (instant) => new Date(instant).toISOString().slice(0, 10),
};
const INCOMING = { fromUserId: PARTNER_ID, toUserId: USER_ID };
const ACCEPTED = { status: 'accepted', acceptedAt: '2027-01-08T10:00:00Z' };
const ENDED_YESTERDAY = { expiresAt: '2027-01-12T00:00:00Z' };

function annotateFields(fields) {
  const request = buildHelpRequest({ expiresAt: '2027-01-13T00:00:00Z', ...fields });
  return annotateRequest(request, VIEW_CONTEXT);
}

test('a cached request expires without a refetch', () => {
  expect(annotateFields(ENDED_YESTERDAY)).toMatchObject({ state: 'expired', isActive: false });
});

test.each([
  ['2027-01-12T00:00:00Z', true],
  ['2027-01-10T00:00:00Z', false],
])('an accepted request that ended at %s is late, and active: %s', (expiresAt, isActive) => {
  const request = annotateFields({ ...ACCEPTED, status: 'expired', expiresAt });
  expect(request).toMatchObject({ state: 'late', isActive });
});

test.each([
  ['2027-01-14T00:00:00Z', 'tomorrow'],
  ['2027-01-13T00:00:00Z', 'today'],
])('the window tomorrow that ends at %s reads as %s', (expiresAt, expected) => {
  expect(annotateFields({ window: 'tomorrow', expiresAt }).window).toBe(expected);
});

test.each([
  ['outgoing', {}, null, ['cancel']],
  ['incoming', INCOMING, 'accept', ['postpone', 'decline']],
  [
    'already for tomorrow',
    { ...INCOMING, window: 'tomorrow', expiresAt: '2027-01-14T00:00:00Z' },
    'accept',
    ['decline'],
  ],
  ['accepted', { ...INCOMING, ...ACCEPTED }, 'complete', ['postpone', 'decline']],
  ['late', { ...INCOMING, ...ACCEPTED, ...ENDED_YESTERDAY }, 'complete', ['decline']],
])('actions of a request that is %s', (_description, fields, primary, secondary) => {
  expect(listRequestActions(annotateFields(fields))).toEqual({ primary, secondary });
});

test.each([
  ['accepted', true, ACCEPTED],
  ['expired', false, ENDED_YESTERDAY],
  ['incoming', false, INCOMING],
  ['an offer', false, { ...ACCEPTED, isOffer: true }],
])('a third request that is %s reaches the limit: %s', (_description, expected, fields) => {
  expect(hasReachedRequestLimit([{}, {}, fields].map(annotateFields))).toBe(expected);
});

test('the inbox starts with what needs an answer and omits empty sections', () => {
  const requests = [
    { id: 'done', status: 'done' },
    { id: 'accepted', ...INCOMING, ...ACCEPTED },
    { id: 'unanswered', ...INCOMING },
  ].map(annotateFields);

  const rowIds = buildInboxRows(requests).map((row) => row.id);

  expect(rowIds).toEqual(['doer', 'unanswered', 'accepted', 'earlier', 'done']);
});
