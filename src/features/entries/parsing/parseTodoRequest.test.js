import { parseTodoRequest } from './parseTodoRequest.js';

test.each([
  ['remind me to call the dentist', 'Call the dentist'],
  ['Um, can you remind me to buy stamps, please?', 'Buy stamps'],
  ['remind me that I need to renew the passport', 'Renew the passport'],
  ['remind me about the parking permit', 'Parking permit'],
  ['I need to email Zoë’s teacher.', 'Email Zoë’s teacher'],
  ['we still have to book the vet on Friday', 'Book the vet on Friday'],
  ['I’ve got to wash and fold the towels', 'Wash and fold the towels'],
  ['Don’t forget to water the plants', 'Water the plants'],
  ['dont forget the milk', 'Milk'],
  ['I need to remember to pay rent', 'Pay rent'],
  ['TODO: fix the gate', 'Fix the gate'],
  ['add buy two bulbs to my to-do list', 'Buy two bulbs'],
])('returns the title of a request: %j', (text, expected) => {
  expect(parseTodoRequest(text)).toBe(expected);
});

test.each([
  '',
  'um',
  'remind me to',
  'called the dentist',
  'reminded Sam to call the dentist',
  'I had to clean the oven',
  'I needed to buy milk',
  'I must have spent an hour ironing',
])('returns null for other text: %j', (text) => {
  expect(parseTodoRequest(text)).toBeNull();
});
