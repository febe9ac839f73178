import { chooseMoment } from './chooseMoment';

const SNOW = { id: 'snow', text: 'First snow' };
const PICNIC = { id: 'picnic', text: 'Picnic' };

test('a server draw from a page that was not read is shown', () => {
  expect(chooseMoment({ serverDraw: PICNIC, storedMoments: [SNOW], moments: [SNOW] })).toBe(PICNIC);
});

test('a server draw shows its queued edit', () => {
  const edited = { ...SNOW, text: 'Second snow' };

  expect(chooseMoment({ serverDraw: SNOW, storedMoments: [SNOW], moments: [edited] })).toBe(edited);
});

test('a server draw whose delete is queued is replaced', () => {
  const storedMoments = [SNOW, PICNIC];

  expect(chooseMoment({ serverDraw: SNOW, storedMoments, moments: [PICNIC] })).toBe(PICNIC);
});

test('a queued moment is drawn when the server has only the previous one', () => {
  const jar = { storedMoments: [SNOW], moments: [SNOW, PICNIC] };

  expect(chooseMoment({ ...jar, serverDraw: SNOW, previousId: SNOW.id })).toBe(PICNIC);
});

test('an offline draw skips the previous moment', () => {
  const moments = [SNOW, PICNIC];

  expect(chooseMoment({ serverDraw: null, moments, previousId: SNOW.id })).toBe(PICNIC);
});

test('the only moment is drawn again', () => {
  expect(chooseMoment({ serverDraw: null, moments: [SNOW], previousId: SNOW.id })).toBe(SNOW);
});
