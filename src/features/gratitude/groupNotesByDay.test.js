import { groupNotesByDay } from './groupNotesByDay';

const OWN_NOTE = { userId: 'alex', date: '2026-01-11', text: 'Soup' };

test('both notes of a date share one day', () => {
  const partnerNote = { ...OWN_NOTE, userId: 'sam' };

  expect(groupNotesByDay([partnerNote, OWN_NOTE], 'alex')).toEqual([
    { date: '2026-01-11', ownNote: OWN_NOTE, partnerNote },
  ]);
});

test('the latest day comes first', () => {
  const days = groupNotesByDay([OWN_NOTE, { ...OWN_NOTE, date: '2026-01-12' }], 'alex');

  expect(days.map((day) => day.date)).toEqual(['2026-01-12', '2026-01-11']);
});

test('a queued note hides the stored note that it replaces', () => {
  const queuedNote = { ...OWN_NOTE, text: 'Tea', syncStatus: 'pending' };

  expect(groupNotesByDay([OWN_NOTE, queuedNote], 'alex')).toMatchObject([{ ownNote: queuedNote }]);
});
