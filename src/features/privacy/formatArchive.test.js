import { formatArchivePeriod, formatArchiveTitle } from './formatArchive';

test('the title names the former partner', () => {
  expect(formatArchiveTitle({ partnerName: 'Sam' })).toBe('Your time with Sam');
});

test('the title has no name after the partner deleted their account', () => {
  expect(formatArchiveTitle({ partnerName: '' })).toBe('Your time together');
});

test.each([
  ['2025-11-15T12:00:00Z', 'Nov 2025 – Jan 2026'],
  ['2026-01-05T12:00:00Z', 'Jan 2026'],
])('the period from %s is %s', (pairedAt, expected) => {
  expect(formatArchivePeriod({ pairedAt, endedAt: '2026-01-20T12:00:00Z' })).toBe(expected);
});
