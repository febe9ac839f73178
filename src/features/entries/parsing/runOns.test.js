import { parseEntryText } from '../parseEntryText.js';

const parseTitles = (text) => parseEntryText(text).map((draft) => draft.title);

test.each([
  [
    'fed the cat walked the dog took out the trash',
    ['Fed the cat', 'Walked the dog', 'Took out the trash'],
  ],
  [
    'i made breakfast i packed lunches i drove to school',
    ['Made breakfast', 'Packed lunches', 'Drove to school'],
  ],
  [
    'did the dishes vacuumed called the plumber',
    ['Did the dishes', 'Vacuumed', 'Called the plumber'],
  ],
  ['dishes ten minutes laundry twenty minutes', ['Dishes', 'Laundry']],
  ['10 min dishes 20 min laundry', ['Dishes', 'Laundry']],
  ['cooked for an hour went to the store', ['Cooked', 'Went to the store']],
  ['dishes laundry vacuuming', ['Dishes', 'Laundry', 'Vacuuming']],
  ['walk the dog feed the cat', ['Walk the dog', 'Feed the cat']],
  ['cleaned up after dinner bathed the baby', ['Cleaned up after dinner', 'Bathed the baby']],
])('splits speech without punctuation: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});

test.each([
  ['got the car washed', ['Got the car washed']],
  ['got the kids dressed for school', ['Got the kids dressed for school']],
  ['returned the shoes I bought', ['Returned the shoes I bought']],
  ['put away the folded towels', ['Put away the folded towels']],
  ['called the plumber who fixed the sink', ['Called the plumber who fixed the sink']],
  ['comforted Sam after he had a bad day', ['Comforted Sam after he had a bad day']],
  ['made baked salmon', ['Made baked salmon']],
  ['made packed lunches', ['Made packed lunches']],
  ['helped Ava clean her room', ['Helped Ava clean her room']],
  ['laundry put away', ['Laundry put away']],
])('does not split at a dependent verb: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});
