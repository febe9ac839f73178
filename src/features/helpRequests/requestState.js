import { DAY_DURATION_MS } from '../../calendar/dates';

const MAX_OPEN_REQUESTS = 3;
const OPEN_STATES = ['sent', 'accepted'];
const LATE_VISIBILITY_MS = 2 * DAY_DURATION_MS;

/** The request's status at `now`. An accepted request whose window has ended is 'late'. */
function getState({ status, expiresAt, acceptedAt }, now) {
  const hasExpired =
    status === 'expired' || (OPEN_STATES.includes(status) && Date.parse(expiresAt) <= now);
  if (!hasExpired) return status;
  return acceptedAt ? 'late' : 'expired';
}

/**
 * Adds what depends on the viewer and the time: `state`, `role` ('doer' or 'beneficiary'),
 * `isAuthor` and `isActive`. Once its day has come, the window 'tomorrow' becomes 'today'.
 */
export function annotateRequest(request, { userId, now, getDateOfInstant }) {
  const state = getState(request, now);
  const isDoer = request.toUserId === userId;
  const expiryTime = Date.parse(request.expiresAt);
  const isLastDay = getDateOfInstant(expiryTime - 1) === getDateOfInstant(now);
  const isRecentlyLate = state === 'late' && now < expiryTime + LATE_VISIBILITY_MS;
  return {
    ...request,
    state,
    role: isDoer ? 'doer' : 'beneficiary',
    isAuthor: isDoer === request.isOffer,
    isActive: OPEN_STATES.includes(state) || isRecentlyLate,
    window: request.window === 'tomorrow' && isLastDay ? 'today' : request.window,
  };
}

export function isOpenRequest(request) {
  return OPEN_STATES.includes(request.state);
}

export function needsAnswer(request) {
  return request.role === 'doer' && request.state === 'sent';
}

export function hasReachedRequestLimit(requests) {
  const ownRequests = requests.filter((request) => request.isAuthor && !request.isOffer);
  return ownRequests.filter(isOpenRequest).length >= MAX_OPEN_REQUESTS;
}

/** The names of what the viewer can do with an active request: `{ primary, secondary }`. */
export function listRequestActions({ role, state, window }) {
  if (role === 'beneficiary') return { primary: null, secondary: ['cancel'] };
  const canPostpone = state !== 'late' && window !== 'tomorrow' && window !== 'weekend';
  return {
    primary: state === 'sent' ? 'accept' : 'complete',
    secondary: canPostpone ? ['postpone', 'decline'] : ['decline'],
  };
}

/** Moves the requests that await the viewer's answer to the front. */
export function sortUnansweredFirst(requests) {
  return [...requests.filter(needsAnswer), ...requests.filter((request) => !needsAnswer(request))];
}

/** Flattens `requests` into list rows: each section's heading, then its requests. */
export function buildInboxRows(requests) {
  const getSection = (request) => (request.isActive ? request.role : 'earlier');
  return ['doer', 'beneficiary', 'earlier'].flatMap((section) => {
    const rows = sortUnansweredFirst(requests)
      .filter((request) => getSection(request) === section)
      .map((request) => ({ id: request.id, type: request.isActive ? 'active' : 'past', request }));
    return rows.length === 0 ? [] : [{ id: section, type: 'heading' }, ...rows];
  });
}
