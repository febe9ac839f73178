import { buildHelpRequest } from '../../../tests/helpRequests';
import { formatRequestSentence, formatRequestStatus } from './wording';

test.each([
  [{}, 'Could you cook dinner tonight? About 40 minutes.'],
  [{ isOffer: true, minutes: 60 }, 'I can cook dinner tonight. About an hour.'],
  [{ window: 'next_hour', minutes: 1 }, 'Could you cook dinner in the next hour? About a minute.'],
  [{ window: 'weekend', minutes: 100 }, 'Could you cook dinner this weekend? About 1 h 40 min.'],
  [{ minutes: null }, 'Could you cook dinner tonight?'],
  [
    { task: 'the sink is leaking', phrase: '' },
    'The sink is leaking. Could you help tonight? About 40 minutes.',
  ],
  [{ phrase: 'fix {{when}} $t(you)' }, 'Could you fix {{when}} $t(you) tonight? About 40 minutes.'],
])('a request with %o reads %s', (fields, expected) => {
  expect(formatRequestSentence(buildHelpRequest(fields))).toBe(expected);
});

test.each([
  [{ state: 'declined' }, 'Sam can’t this time'],
  [{ state: 'accepted', isOffer: true }, 'Sam is taking this on'],
  [{ state: 'accepted', isPostponed: true, window: 'tomorrow' }, 'Sam is on it tomorrow instead'],
])('the status of %o reads %s', (fields, expected) => {
  const request = buildHelpRequest({ role: 'beneficiary', ...fields });
  expect(formatRequestStatus(request, 'Sam')).toBe(expected);
});
