import { formatShortName } from './formatters';

test.each([
  ['Mary Jane', 'Mary Jane'],
  ['Maximiliana Wolfeschlegel', 'Maximiliana'],
  ['Wolfeschlegelsteinhausen', 'Wolfeschlegel…'],
  ['🦊'.repeat(15), `${'🦊'.repeat(13)}…`],
])('the short form of %s is %s', (name, expected) => {
  expect(formatShortName(name)).toBe(expected);
});
