import { createWordSet, DETERMINERS, PARTICLES } from './vocabulary.js';

const BASE_VERBS = createWordSet(`
  answer apply arrange ask assemble attend bake bathe book bring brush build buy call calm cancel
  carry change charge chase chat check cheer chop clean clear collect comfort compare confirm cook
  cuddle cut deal declutter decorate defrost deliver descale do donate dress drive drop dry dust
  email empty feed fetch file fill find finish fix fold follow get give go grab groom handle hang
  help hoover host install invite iron listen load look mail make meet mend message mop move mow
  nurse order organise organize pack paint pay phone pick plan plant play polish post prep prepare
  print prune put rake read reassure refill register remind renew reorganize repair replace reply
  reschedule research restock return review rinse rock run schedule scoop scrub send serve set
  settle shop shovel sign soothe sort start strip submit supervise support sweep take talk teach
  text tidy trim tuck unblock unclog unload unpack update vacuum visit wait walk wash watch water
  weed wipe work wrap write`);

const IRREGULAR_PAST_VERBS = createWordSet(`
  babysat bought brought built caught chose cut dealt did drew drove dug fed found gave got had held
  hung kept laid left made met paid put ran rang read sang sat saw sent set sold spent spoke swept
  taught threw told took went woke wrote`);

/** Verbs that are a complete task without an object. Verbs in one group can share an object. */
const INTRANSITIVE_VERB_GROUPS = [
  'clean declutter dust hoover mop scrub sweep tidy vacuum organize organise polish',
  'mow rake weed shovel',
  'bake cook serve',
  'iron',
  'shop',
].map(createWordSet);

const REGULAR_PAST_PATTERN = /^(?!hundred$|.*(?:[^b]bed|[ -]shed)$)[a-z-]{2,}[^e]ed$/;
const FOOD_NOUN_PATTERN =
  /^(?:beans|beef|cheese|coffee|cream|eggs?|fruit|goods|pork|potato(?:es)?|rice|salmon|tea|tomatoes)$/;

/** Returns the known base form of `key`, or undefined. */
function findBaseVerb(key) {
  const stem = key.replace(/(?:ed|ing)$/, '');
  const candidates =
    stem === key
      ? [key.replace('swept', 'sweep')]
      : [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1'), stem.replace(/i$/, 'y')];
  return candidates.find((candidate) => BASE_VERBS.has(candidate));
}

export const isBaseVerb = (key) => BASE_VERBS.has(key);
export const isPastVerb = (key = '') =>
  IRREGULAR_PAST_VERBS.has(key) || REGULAR_PAST_PATTERN.test(key);
export const isKnownVerb = (key = '') =>
  IRREGULAR_PAST_VERBS.has(key) || findBaseVerb(key) !== undefined;
export const isVerb = (key) => isPastVerb(key) || isKnownVerb(key);

/** Returns the group of a verb that needs no object, or undefined. */
export function findIntransitiveGroup(key = '') {
  const baseVerb = findBaseVerb(key);
  return INTRANSITIVE_VERB_GROUPS.find((group) => group.has(baseVerb));
}

/** Reports whether `key` is a past-tense verb and not an adjective, as in "mashed potatoes". */
export function isPastAction(key, nextKey = '') {
  const isFoodName =
    REGULAR_PAST_PATTERN.test(key) &&
    !/^(?:cooked|ordered)$/.test(key) &&
    FOOD_NOUN_PATTERN.test(nextKey);
  return isPastVerb(key) && !isFoodName;
}

/** Reports whether `key` shows that the preceding word is a verb, as in "water the plants". */
export function isObjectStart(key) {
  return DETERMINERS.has(key) || PARTICLES.has(key);
}
