import { mergeInterests, parseInterests } from './interests';

test('typed interests are split at commas and trimmed', () => {
  expect(parseInterests(' jazz,  rock   climbing, ')).toEqual(['jazz', 'rock climbing']);
});

test('an interest that differs only in case is not added again', () => {
  expect(mergeInterests(['hiking'], ['Hiking', 'Jazz', 'JAZZ'])).toEqual(['hiking', 'Jazz']);
});
