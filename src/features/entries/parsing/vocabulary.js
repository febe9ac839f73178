/** Returns the set of the whitespace-separated `words`. */
export function createWordSet(words) {
  return new Set(words.trim().split(/\s+/));
}

export const DETERMINERS = createWordSet(`
  a all an another both every her his my our some the their these this those your`);

export const PREPOSITIONS = createWordSet(`
  about after around at before behind by during except for from in including inside into like near
  of on onto over through till to under until with without`);

export const PARTICLES = createWordSet('away back down off out up');

export const SUBORDINATORS = createWordSet(`
  after although because before cause how if once since sure that until what when where whether
  which while who why`);

export const AUXILIARIES = createWordSet(`
  am are be been being get getting got had has have is not was were`);

/** Nouns that name a task without a verb and do not form compounds with each other. */
export const CHORE_NOUNS = createWordSet(`
  bathtime bedtime bills bins cooking dishes dishwasher dusting errands garbage gardening groceries
  homework hoovering ironing laundry mopping mowing paperwork recycling rubbish sweeping taxes trash
  vacuuming weeding`);

/** Nouns that make a short phrase a task, such as "school run" or "meal prep". */
export const ACTIVITY_NOUNS = createWordSet(`
  admin appointment bath baths breakfast budget call chores cleaning cleanup dinner drop drop-off
  dropoff emails lawn litter lunch lunches pick pick-up pickup plan planning prep routine run shop
  shopping tidy tidying trip vacuum visit walk wash washing work`);

export const isTaskNoun = (key) => CHORE_NOUNS.has(key) || ACTIVITY_NOUNS.has(key);
