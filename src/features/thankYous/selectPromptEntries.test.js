import { buildEntry, PARTNER_ID } from '../../../tests/records';
import { selectPromptEntries } from './selectPromptEntries';

function buildPartnerEntries(...titles) {
  return titles.map((title) => buildEntry({ userId: PARTNER_ID, title }));
}

function listPromptTitles(entries, thankedEntries = []) {
  const prompts = selectPromptEntries({ entries, partnerId: PARTNER_ID, thankedEntries });
  return prompts.map((entry) => entry.title);
}

test('the six latest entries are offered', () => {
  const titles = ['Dishes', 'Laundry', 'Trash', 'Lawn', 'Bills', 'Dinner', 'Windows'];
  expect(listPromptTitles(buildPartnerEntries(...titles))).toEqual(titles.slice(0, 6));
});

test('the viewer’s own entries are not offered', () => {
  expect(listPromptTitles([buildEntry()])).toEqual([]);
});

test('an entry with a hidden title is not offered', () => {
  expect(listPromptTitles(buildPartnerEntries(null, 'Dishes'))).toEqual(['Dishes']);
});

test('a repeated task is offered once', () => {
  expect(listPromptTitles(buildPartnerEntries('Dishes', 'dishes'))).toEqual(['Dishes']);
});

test('a task whose latest entry was thanked is not offered', () => {
  const entries = buildPartnerEntries('Dishes', 'Laundry', 'Dishes');
  expect(listPromptTitles(entries, [{ entryId: entries[0].id }])).toEqual(['Laundry']);
});
