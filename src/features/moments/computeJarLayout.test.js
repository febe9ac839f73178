import { computeJarLayout } from './computeJarLayout';

test.each([0, 1, 24, 25, 84])('a jar of %i moments shows one note for each', (momentCount) => {
  expect(computeJarLayout(momentCount)).toHaveLength(momentCount);
});

test('the number of notes is capped', () => {
  expect(computeJarLayout(5000)).toHaveLength(84);
});

test('adding a moment does not move the others', () => {
  expect(computeJarLayout(19).slice(0, 18)).toEqual(computeJarLayout(18));
});
