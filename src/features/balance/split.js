import { sumMinutes } from '../entries';

const MIN_COMPARABLE_MINUTES = 120;
const MAX_EVEN_PERCENT = 55;
const IMBALANCE_PERCENT = 60;
const MIN_MUCH_MORE_PERCENT = 70;

/** Drops entries of earlier couples. One that was queued while solo joins the couple on arrival. */
export function selectCoupleEntries(entries, coupleId) {
  return entries.filter(
    (entry) => entry.coupleId === coupleId || (!entry.coupleId && entry.syncStatus === 'pending'),
  );
}

/** A share is never rounded down to the imbalance threshold, or up to 100. */
function roundLargerPercent(minutes, totalMinutes) {
  const percent = (minutes * 100) / totalMinutes;
  if (percent <= IMBALANCE_PERCENT) return Math.round(percent);
  return Math.min(Math.max(Math.round(percent), IMBALANCE_PERCENT + 1), 99);
}

/** The minutes of `userId` and of their partner. The percentages are null unless both have some. */
export function computeSplit(entries, userId) {
  const totalMinutes = sumMinutes(entries);
  const ownMinutes = sumMinutes(entries.filter((entry) => entry.userId === userId));
  const partnerMinutes = totalMinutes - ownMinutes;
  const minutes = { ownMinutes, partnerMinutes, totalMinutes };
  if (ownMinutes === 0 || partnerMinutes === 0) {
    return { ...minutes, ownPercent: null, partnerPercent: null };
  }
  const largerPercent = roundLargerPercent(Math.max(ownMinutes, partnerMinutes), totalMinutes);
  const ownPercent = ownMinutes > partnerMinutes ? largerPercent : 100 - largerPercent;
  return { ...minutes, ownPercent, partnerPercent: 100 - ownPercent };
}

/** Returns the key under which the strings describe `split`. */
export function classifySplit({ ownMinutes, partnerMinutes, totalMinutes, ...percents }) {
  if (totalMinutes === 0) return 'empty';
  if (partnerMinutes === 0) return 'onlyOwn';
  if (ownMinutes === 0) return 'onlyPartner';
  if (totalMinutes < MIN_COMPARABLE_MINUTES) return 'early';
  if (percents.ownPercent >= MIN_MUCH_MORE_PERCENT) return 'ownMuchMore';
  if (percents.partnerPercent >= MIN_MUCH_MORE_PERCENT) return 'partnerMuchMore';
  if (percents.ownPercent > MAX_EVEN_PERCENT) return 'ownMore';
  if (percents.partnerPercent > MAX_EVEN_PERCENT) return 'partnerMore';
  return 'even';
}
