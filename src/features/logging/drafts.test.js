import {
  editDraft,
  mergeWithPrevious,
  moveInstantToDate,
  parseDrafts,
  validateDrafts,
} from './drafts';

const captureDate = '2027-01-04';

test('"yesterday" on a Monday is the Sunday before', () => {
  expect(parseDrafts({ sentence: 'cooked yesterday', captureDate })[0].date).toBe('2027-01-03');
});

test('an edited field outlasts a change to the sentence', () => {
  const [draft] = parseDrafts({ sentence: 'bought a gif', captureDate });
  const previousDrafts = [editDraft(draft, { isTitleHidden: true })];

  const drafts = parseDrafts({ sentence: 'bought a gift', captureDate, previousDrafts });

  expect(drafts).toMatchObject([{ title: 'Bought a gift', isTitleHidden: true }]);
});

test.each([
  ['cooked dinner for 40 min', 50],
  ['cooked for 45 min', 45],
])('after editing 40 minutes to 50, the sentence "%s" gives %i', (sentence, expectedMinutes) => {
  const [draft] = parseDrafts({ sentence: 'cooked for 40 min', captureDate });
  const previousDrafts = [editDraft(draft, { minutes: 50 })];
  expect(parseDrafts({ sentence, captureDate, previousDrafts })[0].minutes).toBe(expectedMinutes);
});

test('merging joins the titles and adds the stated minutes', () => {
  const drafts = [
    { title: 'Cooked', minutes: 20 },
    { title: 'Cleaned up', minutes: 10 },
  ];
  expect(mergeWithPrevious(drafts, 1)).toEqual([{ title: 'Cooked and cleaned up', minutes: 30 }]);
});

test('merging keeps a hidden title hidden', () => {
  const drafts = [{ title: 'Went to town' }, { title: 'Bought a ring', isTitleHidden: true }];
  expect(mergeWithPrevious(drafts, 1)[0].isTitleHidden).toBe(true);
});

test('the title limit counts code points', () => {
  expect(validateDrafts([{ id: 'a', title: '🧺'.repeat(120) }])).toBeNull();
});

test('a title over the limit names the limit', () => {
  expect(validateDrafts([{ id: 'a', title: 'x'.repeat(121) }])).toEqual({
    a: { title: 'Keep it to 120 characters.' },
  });
});

test.each([
  ['2027-03-28T22:30:00.000Z', '2027-03-28'],
  ['2027-10-31T22:30:00.000Z', '2027-10-30'],
])('moving %s across a Berlin clock change lands on %s', (instant, date) => {
  const getDateOfInstant = (time) =>
    new Date(time).toLocaleDateString('sv', { timeZone: 'Europe/Berlin' });
  expect(getDateOfInstant(moveInstantToDate({ instant, date, getDateOfInstant }))).toBe(date);
});
