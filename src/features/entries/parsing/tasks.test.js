import { parseEntryText } from '../parseEntryText.js';

const parseTitles = (text) => parseEntryText(text).map((draft) => draft.title);

test.each([
  ['dishes, laundry, groceries', ['Dishes', 'Laundry', 'Groceries']],
  ['dishes & laundry', ['Dishes', 'Laundry']],
  ['dishes + school run', ['Dishes', 'School run']],
  ['fed the cat and walked the dog', ['Fed the cat', 'Walked the dog']],
  ['cooked and cleaned the kitchen', ['Cooked', 'Cleaned the kitchen']],
  ['made lunch then paid the rent', ['Made lunch', 'Paid the rent']],
  ['I mowed. After that I called Dad.', ['Mowed', 'Called Dad']],
  ['mopped; descaled the kettle', ['Mopped', 'Descaled the kettle']],
  ['- windows\n- gutters', ['Windows', 'Gutters']],
  ['1. windows\n2. gutters', ['Windows', 'Gutters']],
  ['made dinner, dishes, bedtime', ['Made dinner', 'Dishes', 'Bedtime']],
  ['water the plants and book the vet', ['Water the plants', 'Book the vet']],
  ['bought milk and eggs and cooked dinner', ['Bought milk and eggs', 'Cooked dinner']],
  ['oh and I also changed the sheets, plus I fed the fish', ['Changed the sheets', 'Fed the fish']],
  ['vaccumed the stairs and moped the hall', ['Vaccumed the stairs', 'Moped the hall']],
  ['fed the cat and meal prepped', ['Fed the cat', 'Meal prepped']],
  ['lavé los platos, saqué la basura', ['Lavé los platos', 'Saqué la basura']],
])('splits at a separator: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});

test.each([
  ['did the dishes and the laundry', ['Did the dishes', 'Did the laundry']],
  [
    'cleaned the hall for 10 min and the porch for 5 min',
    ['Cleaned the hall', 'Cleaned the porch'],
  ],
])('repeats an elided verb: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});

test.each([
  ['washed and folded the towels', ['Washed and folded the towels']],
  ['washed, dried and folded the sheets', ['Washed, dried and folded the sheets']],
  ['swept and mopped the kitchen', ['Swept and mopped the kitchen']],
  ['dropped off and picked up the kids', ['Dropped off and picked up the kids']],
  ['unloaded and reloaded the dishwasher', ['Unloaded and reloaded the dishwasher']],
  ['folded the laundry and put it away', ['Folded the laundry and put it away']],
])('keeps verbs that share an object together: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});

test.each([
  ['mac and cheese', ['Mac and cheese']],
  ['made fish and chips', ['Made fish and chips']],
  ['made sausages and mashed potatoes', ['Made sausages and mashed potatoes']],
  ['bought milk, eggs, and bread', ['Bought milk, eggs, and bread']],
  ['bought juice and water', ['Bought juice and water']],
  ['bought ribbon and wrapping paper', ['Bought ribbon and wrapping paper']],
  ['called Mom and Dad', ['Called Mom and Dad']],
  ['took out the trash and recycling', ['Took out the trash and recycling']],
  ['drove Ted and Fred to school', ['Drove Ted and Fred to school']],
])('keeps a list of objects together: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});

test.each([
  ['cleaned the fridge, it was awful', ['Cleaned the fridge, it was awful']],
  ['sat with Noor, because she was upset', ['Sat with Noor, because she was upset']],
  ['baked, with the kids', ['Baked, with the kids']],
])('keeps a remark with its task: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});

test.each([
  ['Sam and I cleaned the garage', ['Sam and I cleaned the garage']],
  ['me and the kids baked cookies', ['Me and the kids baked cookies']],
  ['went to the store and bought milk', ['Went to the store and bought milk']],
  ['called the school and asked about the trip', ['Called the school and asked about the trip']],
  ['made breakfast, lunch and dinner', ['Made breakfast, lunch and dinner']],
  [
    'bought apples, laundry detergent and trash bags',
    ['Bought apples, laundry detergent and trash bags'],
  ],
])('keeps one activity together: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});

test.each([
  ['walked the dog yesterday and today', ['Walked the dog', 'Walked the dog']],
  [
    'walked Rex in the morning for 20 minutes and in the evening for 30',
    ['Walked Rex in the morning', 'Walked Rex in the evening'],
  ],
])('repeats a task that has a second day or duration: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});
