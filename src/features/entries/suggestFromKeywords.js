import { createWordSet } from './parsing/vocabulary.js';

const FALLBACK_TAG = 'rhythm';
const FALLBACK_MINUTES = 15;

// The first area with a match applies, so "cooked for the kids" is parenting and not chores.
const KEYWORDS_BY_AREA = {
  parenting: createWordSet(`
    baby bathtime bedtime child children daughter daycare diaper homework kid kindergarten nappies
    nappy nursery pediatrician playdate playground preschool school son teacher toddler`),
  admin: createWordSet(`
    appointment bill booked booking budget calendar email emailed form insurance mortgage paid
    paperwork pay plan planned planning renew renewed rent research researched schedule scheduled
    tax taxes`),
  errands: createWordSet(`
    bank bought buy cleaners dropped errand groceries grocery package parcel pharmacy pickup
    prescription returned shop shopped shopping store supermarket vet`),
  chores: createWordSet(`
    bathroom bed bin breakfast cat clean cleaned cleaning cook cooked cooking dinner dishes
    dishwasher dog dust dusted fix fixed fold folded garbage garden hoover hoovered iron ironed
    ironing kitchen laundry lawn litter lunch mop mopped mow mowed plant recycling repair repaired
    sweep swept tidied tidy trash vacuum vacuumed vacuuming wash washed washing yard`),
  emotional: createWordSet(`
    anniversary birthday cheered comfort comforted dad friend grandma grandpa listen listened
    listening mom mum reassured support supported talk talked`),
};

/** Returns the offline suggestion for `title`. Keywords match whole words and their plurals. */
export function suggestFromKeywords(title) {
  const words = title.toLowerCase().split(/[^a-zà-ž]+/);
  const candidates = words.flatMap((word) => [word, word.replace(/s$/, '')]);
  const area = Object.keys(KEYWORDS_BY_AREA).find((name) =>
    candidates.some((word) => KEYWORDS_BY_AREA[name].has(word)),
  );
  return { area: area ?? 'other', tag: FALLBACK_TAG, minutes: FALLBACK_MINUTES };
}
