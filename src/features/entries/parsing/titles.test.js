import { parseEntryText } from '../parseEntryText.js';

const parseTitles = (text) => parseEntryText(text).map((draft) => draft.title);

test.each([
  ['I just emptied the dishwasher.', ['Emptied the dishwasher']],
  ['I’ve been sorting the mail', ['Sorting the mail']],
  ['we have cleaned the car', ['Cleaned the car']],
  ['um so yeah I uh watered the plants', ['Watered the plants']],
  ['Okay, so, I cleaned the, um, bathroom, you know', ['Cleaned the bathroom']],
  ['had a talk with Kim', ['Had a talk with Kim']],
])('removes the subject and fillers: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});

test.each([
  ['I spent about 20 minutes on the dishes', ['Dishes']],
  ['spent an hour helping Eli with math', ['Helping Eli with math']],
  ['it took me 40 minutes to fix the tap', ['Fix the tap']],
  ['laundry (30 min)', ['Laundry']],
  ['laundry - 30 min', ['Laundry']],
  ['laundry: 30 min', ['Laundry']],
  ['went for a 30 minute walk with Rex', ['Went for a walk with Rex']],
  ['talked for an hour with Priya on Monday', ['Talked with Priya']],
  ['put the washing on', ['Put the washing on']],
])('removes durations and days with their prepositions: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});

test.each([
  ['drove Zoë to Dr. Núñez', ['Drove Zoë to Dr. Núñez']],
  ['called my mother-in-law', ['Called my mother-in-law']],
  ['iPad setup for Grandpa', ['iPad setup for Grandpa']],
  ['returned the H&M order', ['Returned the H&M order']],
  ['read "Matilda" to Åsa', ['Read "Matilda" to Åsa']],
  ['three loads of laundry', ['Three loads of laundry']],
  ['paid the $1,200.50 bill', ['Paid the $1,200.50 bill']],
  ['помыла посуду', ['Помыла посуду']],
  ['洗碗', ['洗碗']],
  ['🧺', ['🧺']],
])('keeps names, accents and symbols: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});

test.each([
  ['20 minutes', ['20 minutes']],
  ['yesterday', ['Yesterday']],
  ['???', ['???']],
])('uses the text as the title when it names no task: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});

test.each([
  ['I meant to add that I mopped', ['Mopped']],
  ['log 20 minutes of ironing', ['Ironing']],
  ['First I mopped, and that’s it. Thank you.', ['Mopped']],
  ['After work, I picked up the the groceries', ['Picked up the groceries']],
])('removes a framing phrase: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});

test.each([
  ['took Max to the ER', ['Took Max to the ER']],
  ['first aid kit restock', ['First aid kit restock']],
  ['thank you cards', ['Thank you cards']],
  ['called Ana to say thanks', ['Called Ana to say thanks']],
])('keeps a word that resembles a filler: %j', (text, expected) => {
  expect(parseTitles(text)).toEqual(expected);
});
