import { array, assert, constantFrom, oneof, property, string } from 'fast-check';

import { parseEntryText } from './parseEntryText.js';
import { parseTodoRequest } from './parsing/parseTodoRequest.js';

const now = new Date(2026, 0, 15, 20);
const PROPERTY_OPTIONS = { seed: 20260115, numRuns: 2000 };
const GRAMMAR_WORDS = `i we the a an and then also for from to on of no wait mean sorry not um so it
  was took spent half quarter hour hours min each total ago yesterday last Monday 0 2 20 1.5 2:30 pm
  twenty five hundred cooked washed got dishes laundry dog constructor <day> , . ; - ( )`.split(
  /\s+/,
);

const grammarText = array(constantFrom(...GRAMMAR_WORDS, '\n'), { maxLength: 25, size: 'max' }).map(
  (words) => words.join(' '),
);
const anyText = oneof(grammarText, string(), string({ unit: 'binary' }));

test('returns the title, minutes and day of each task', () => {
  expect(parseEntryText('yesterday I cooked for 40 min and walked the dog', { now })).toEqual([
    { title: 'Cooked', minutes: 40, daysAgo: 1 },
    { title: 'Walked the dog', minutes: null, daysAgo: 1 },
  ]);
});

test.each(['', ' \n\t ', 'um', 'Uh, um...', 'Hmm.', 'okay so, you know'])(
  'returns no draft for blank or filler text: %j',
  (text) => {
    expect(parseEntryText(text, { now })).toEqual([]);
  },
);

test('does not truncate a long title', () => {
  const text = 'X'.repeat(10_000);
  expect(parseEntryText(text, { now })[0].title).toBe(text);
});

test('returns every task of a long text', () => {
  expect(parseEntryText('fed the cat 5 min, '.repeat(500), { now })).toHaveLength(500);
});

test('returns well-formed drafts for any text', () => {
  const isCount = (value) => Number.isInteger(value) && value >= 0;
  const isMalformed = ({ title, minutes, daysAgo }) =>
    title.trim() === '' || !isCount(minutes ?? 0) || !isCount(daysAgo);
  assert(
    property(anyText, (text) => {
      expect(parseEntryText(text, { now }).filter(isMalformed)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps an unknown word that follows any text', () => {
  assert(
    property(anyText, (text) => {
      const titles = parseEntryText(`${text} Żółć`, { now }).map(({ title }) => title);
      expect(titles.join(' ')).toContain('Żółć');
    }),
    PROPERTY_OPTIONS,
  );
});

test('parseTodoRequest never returns an empty title', () => {
  assert(
    property(anyText, (text) => {
      expect(parseTodoRequest(`remind me to ${text}`)).not.toBe('');
    }),
    PROPERTY_OPTIONS,
  );
});
