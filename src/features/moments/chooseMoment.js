/**
 * Returns the moment to show for a shake. It is `serverDraw` with its queued edits, unless the
 * server gave none or its delete is queued; then it is a random one of `moments`.
 *
 * `storedMoments` are the pages read from the server, and `moments` the same with queued writes.
 */
export function chooseMoment({ serverDraw, storedMoments, moments, previousId }) {
  if (serverDraw) {
    const isServerDraw = (moment) => moment.id === serverDraw.id;
    const moment = storedMoments.some(isServerDraw) ? moments.find(isServerDraw) : serverDraw;
    if (moment && moment.id !== previousId) return moment;
  }
  const candidates = moments.filter((moment) => moment.id !== previousId);
  return candidates[Math.floor(Math.random() * candidates.length)] ?? moments[0];
}
