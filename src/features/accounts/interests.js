import {
  mePartialUpdateBodyInterestsItemMax,
  mePartialUpdateBodyInterestsMax,
} from '../../api/generated/schemas';

export const MAX_INTEREST_COUNT = mePartialUpdateBodyInterestsMax;
export const MAX_INTEREST_LENGTH = mePartialUpdateBodyInterestsItemMax;

export function isSameInterest(first, second) {
  return first.toLowerCase() === second.toLowerCase();
}

/** Returns `interests` followed by each of `additions` that it lacks, ignoring case. */
export function mergeInterests(interests, additions) {
  const merged = [...interests];
  for (const addition of additions) {
    if (!merged.some((interest) => isSameInterest(interest, addition))) merged.push(addition);
  }
  return merged;
}

/** " jazz,  rock   climbing" → ["jazz", "rock climbing"]. */
export function parseInterests(text) {
  return text
    .split(',')
    .map((interest) => interest.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}
