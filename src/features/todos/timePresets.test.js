import { listTimePresets } from './timePresets';

const TUESDAY_MORNING = new Date(2027, 0, 12, 10, 20, 45);

function getDatesByKey(now, dueAt) {
  const presets = listTimePresets(now, dueAt?.toISOString());
  return Object.fromEntries(presets.map(({ key, time }) => [key, new Date(time)]));
}

test('offers four times on a weekday morning', () => {
  expect(getDatesByKey(TUESDAY_MORNING)).toEqual({
    inOneHour: new Date(2027, 0, 12, 11, 20),
    thisEvening: new Date(2027, 0, 12, 19),
    tomorrow: new Date(2027, 0, 13, 9),
    weekend: new Date(2027, 0, 16, 10),
  });
});

test('omits this evening once it has begun', () => {
  expect(getDatesByKey(new Date(2027, 0, 12, 19))).not.toHaveProperty('thisEvening');
});

test('omits Saturday when it is tomorrow', () => {
  expect(getDatesByKey(new Date(2027, 0, 15, 10))).not.toHaveProperty('weekend');
});

test('offers times relative to a due time', () => {
  expect(getDatesByKey(TUESDAY_MORNING, new Date(2027, 0, 14, 17))).toMatchObject({
    atDueTime: new Date(2027, 0, 14, 17),
    beforeDueTime: new Date(2027, 0, 14, 16),
  });
});
