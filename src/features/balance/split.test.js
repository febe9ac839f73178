import { buildEntry, COUPLE_ID, PARTNER_ID, USER_ID } from '../../../tests/records';
import { classifySplit, computeSplit, selectCoupleEntries } from './split';

function splitMinutes(ownMinutes, partnerMinutes) {
  const entries = [
    buildEntry({ minutes: ownMinutes }),
    buildEntry({ minutes: partnerMinutes, userId: PARTNER_ID }),
  ];
  return computeSplit(entries, USER_ID);
}

test.each([
  [100, 40, 71, 29],
  [72, 48, 60, 40],
  [73, 47, 61, 39],
  [601, 399, 61, 39],
  [399, 601, 39, 61],
  [101, 99, 51, 49],
  [99, 101, 49, 51],
  [600, 1, 99, 1],
  [119, 0, null, null],
])('%i and %i minutes display as %s and %s percent', (own, partner, ownPercent, partnerPercent) => {
  expect(splitMinutes(own, partner)).toMatchObject({ ownPercent, partnerPercent });
});

test.each([
  [0, 0, 'empty'],
  [119, 0, 'onlyOwn'],
  [0, 200, 'onlyPartner'],
  [100, 19, 'early'],
  [60, 60, 'even'],
  [110, 90, 'even'],
  [73, 47, 'ownMore'],
  [47, 73, 'partnerMore'],
  [100, 40, 'ownMuchMore'],
  [40, 100, 'partnerMuchMore'],
])('%i and %i minutes are classified as %s', (own, partner, expected) => {
  expect(classifySplit(splitMinutes(own, partner))).toBe(expected);
});

test.each([
  ['of the couple', { coupleId: COUPLE_ID }, 1],
  ['queued while solo', { coupleId: null, syncStatus: 'pending' }, 1],
  ['stored while solo', { coupleId: null }, 0],
  ['queued for an ended couple', { coupleId: 'ended', syncStatus: 'pending' }, 0],
])('an entry %s is selected by its couple', (_description, fields, expectedCount) => {
  expect(selectCoupleEntries([buildEntry(fields)], COUPLE_ID)).toHaveLength(expectedCount);
});
