import { buildEntry, PARTNER_ID } from '../../../tests/records';
import { buildHistoryRows, filterEntries } from './buildHistoryRows';

test('each day has a heading with its total', () => {
  const rows = buildHistoryRows([
    buildEntry({ localDate: '2027-01-08', minutes: 45 }),
    buildEntry({ localDate: '2027-01-08', minutes: 15 }),
    buildEntry({ localDate: '2027-01-07', minutes: 20 }),
  ]);

  expect(rows.filter((row) => row.type === 'day')).toMatchObject([
    { date: '2027-01-08', minutes: 60 },
    { date: '2027-01-07', minutes: 20 },
  ]);
});

test('an entry must match every filter that is set', () => {
  const expectedEntry = buildEntry({ userId: PARTNER_ID, area: 'admin' });
  const entries = [
    buildEntry({ area: 'admin' }),
    buildEntry({ userId: PARTNER_ID }),
    expectedEntry,
  ];

  const filters = { userId: PARTNER_ID, area: 'admin', tag: undefined };

  expect(filterEntries(entries, filters)).toEqual([expectedEntry]);
});
