import { buildPairedUser, PARTNER_ID, USER_ID } from '../../../tests/records';
import { EMOTIONS, NEEDS } from './vocabulary';
import { formatFeelingHeadline, listQuickReplies } from './wording';

test.each([
  [PARTNER_ID, '2026-01-06T11:59:00Z', 'Sam is feeling tired'],
  [PARTNER_ID, '2026-01-06T12:00:00Z', 'Sam felt tired'],
  [USER_ID, '2026-01-06T11:59:00Z', 'You’re feeling tired'],
  [USER_ID, '2026-01-06T12:00:00Z', 'You felt tired'],
])('the headline for author %s at %s is "%s"', (userId, now, expected) => {
  const feeling = { userId, emotion: 'tired', createdAt: '2026-01-05T12:00:00Z' };
  expect(formatFeelingHeadline(feeling, buildPairedUser(), Date.parse(now))).toBe(expected);
});

test.each(EMOTIONS)('%s has three distinct replies with every need', (emotion) => {
  for (const need of [null, ...NEEDS]) {
    expect(new Set(listQuickReplies({ emotion, need })).size).toBe(3);
  }
});

test('the first reply answers the need', () => {
  expect(listQuickReplies({ emotion: 'tired', need: 'hug' })[0]).toBe('Hug on its way');
});

test('without a need, the first reply answers the emotion', () => {
  expect(listQuickReplies({ emotion: 'happy', need: null })[0]).toBe('That makes me happy too');
});

test('a need for space gets no reply that asks for a conversation', () => {
  expect(listQuickReplies({ emotion: 'happy', need: 'space' })).not.toContain('Tell me everything');
});
