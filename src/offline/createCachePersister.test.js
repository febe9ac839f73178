import { serializeCache } from './createCachePersister';

function buildQuery(url, dataUpdatedAt) {
  return { queryKey: [url], state: { dataUpdatedAt, data: 'x'.repeat(400_000) } };
}

test('an oversized cache keeps the user and the newest queries', () => {
  const queries = [buildQuery('/me', 1), buildQuery('/older', 2), buildQuery('/newer', 3)];

  const { clientState } = JSON.parse(serializeCache({ clientState: { queries } }));

  expect(clientState.queries.map((query) => query.queryKey[0])).toEqual(['/me', '/newer']);
});
