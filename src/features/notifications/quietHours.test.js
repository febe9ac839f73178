import * as fc from 'fast-check';
import sharedCases from '../../../server/evenkeel/push/tests/quiet_hours_cases.json';
import { delayPastQuietHours, isInQuietHours } from './quietHours';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };
const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 400 };

function createZone(timeZone) {
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  return {
    getUtcOffset: (instant) => Date.parse(`${formatter.format(instant)}Z`) - instant,
    getLocalTime: (instant) => formatter.format(instant).slice(11, 16),
  };
}

test.each(sharedCases)('matches the server: $name', ({ timezone, instant, expected, ...hours }) => {
  const { getUtcOffset } = createZone(timezone);
  expect(delayPastQuietHours(Date.parse(instant), hours, getUtcOffset)).toBe(Date.parse(expected));
});

test('uses the device zone by default', () => {
  const delayed = delayPastQuietHours(new Date(2027, 0, 12, 23, 15).getTime(), NIGHT);
  expect(new Date(delayed)).toEqual(new Date(2027, 0, 13, 7));
});

test.each([
  ['21:59', false],
  ['22:00', true],
  ['00:00', true],
  ['07:00', false],
])('isInQuietHours(%s) is %s for 22:00 to 07:00', (time, expected) => {
  expect(isInQuietHours(time, NIGHT)).toBe(expected);
});

describe('within a day of a clock change', () => {
  const clockChanges = [
    ['Europe/Berlin', '2027-03-28T01:00:00Z'],
    ['Europe/Berlin', '2027-10-31T01:00:00Z'],
    ['America/New_York', '2027-03-14T07:00:00Z'],
    ['America/New_York', '2027-11-07T06:00:00Z'],
    ['Australia/Lord_Howe', '2027-04-03T15:00:00Z'],
    ['Australia/Lord_Howe', '2027-10-02T15:30:00Z'],
    ['Pacific/Chatham', '2027-09-25T14:00:00Z'],
  ].map(([timeZone, changesAt]) => ({ timeZone, changesAt, ...createZone(timeZone) }));

  function generateTime(firstHour) {
    return fc
      .integer({ min: firstHour * 60, max: 24 * 60 - 1 })
      .map((minuteOfDay) => new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16));
  }

  /** These zones skip or repeat only times before 04:00, which `firstEndHour` can exclude. */
  function assertProperty(checkScenario, { firstEndHour = 0 } = {}) {
    const property = fc.property(
      fc.constantFrom(...clockChanges),
      fc.integer({ min: -24 * 60, max: 24 * 60 }),
      fc.record({ quietStart: generateTime(0), quietEnd: generateTime(firstEndHour) }),
      (zone, minuteOffset, quietHours) => {
        const instant = Date.parse(zone.changesAt) + minuteOffset * MINUTE_MS;
        const delayed = delayPastQuietHours(instant, quietHours, zone.getUtcOffset);
        checkScenario({ zone, quietHours, instant, delayed });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  }

  test('the delay is between 0 and 25 hours', () => {
    assertProperty(({ instant, delayed }) => {
      expect(delayed - instant).toBeGreaterThanOrEqual(0);
      expect(delayed - instant).toBeLessThan(25 * HOUR_MS);
    });
  });

  test('an instant is delayed exactly when its local time is quiet', () => {
    assertProperty(({ zone, quietHours, instant, delayed }) => {
      expect(delayed > instant).toBe(isInQuietHours(zone.getLocalTime(instant), quietHours));
    });
  });

  test('a delayed instant has the local time quietEnd', () => {
    assertProperty(
      ({ zone, quietHours, instant, delayed }) => {
        fc.pre(delayed !== instant);
        expect(zone.getLocalTime(delayed)).toBe(quietHours.quietEnd);
      },
      { firstEndHour: 4 },
    );
  });
});
