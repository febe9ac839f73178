import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { randomUUID } from 'expo-crypto';
import { EntriesCreateBody } from '../../api/generated/schemas';
import { DAY_DURATION_MS, HOUR_DURATION_MS, shiftDate } from '../../calendar';
import { validateValues } from '../../forms';
import { parseEntryText } from '../entries';

/**
 * A task in the form. An undefined field was neither stated nor edited, so it follows the
 * suggestion for the title (or, for `date`, the day of capture).
 *
 * @typedef {object} EntryDraft
 * @property {string} id Becomes the entry's id, which makes a repeated Save harmless.
 * @property {string} title
 * @property {number | null} [minutes] Null while the field is empty.
 * @property {string} [area]
 * @property {string} [tag]
 * @property {string} [date]
 * @property {boolean} [isTitleHidden]
 * @property {object} [stated] The fields that the sentence gave.
 * @property {object} [edits] The fields set in the form.
 */

export const TYPED_LOG_KEY = 'logging.typedLog';
export const EMPTY_LOG = { sentence: '', drafts: [] };

const DraftSchema = EntriesCreateBody.pick({ title: true, minutes: true });

/** An edit in `previousDrafts` is kept unless the sentence now states that field differently. */
export function parseDrafts({ sentence, captureDate, previousDrafts = [] }) {
  return parseEntryText(sentence, { now: parseISO(captureDate) }).map((task, index) => {
    const previous = previousDrafts[index] ?? { id: randomUUID() };
    const stated = {
      title: task.title,
      minutes: task.minutes ?? undefined,
      date: task.daysAgo > 0 ? shiftDate(captureDate, -task.daysAgo) : undefined,
    };
    const edits = Object.fromEntries(
      Object.entries(previous.edits ?? {}).filter(
        ([name]) => stated[name] === previous.stated[name],
      ),
    );
    return { ...stated, ...edits, id: previous.id, stated, edits };
  });
}

export function editDraft(draft, changes) {
  return { ...draft, ...changes, edits: { ...draft.edits, ...changes } };
}

/** Joins the draft at `index` to the one before it. */
export function mergeWithPrevious(drafts, index) {
  const [first, second] = drafts.slice(index - 1, index + 1);
  const secondTitle = second.title.replace(/^\p{Lu}(?!\p{Lu})/u, (letter) => letter.toLowerCase());
  const merged = {
    ...first,
    title: `${first.title} and ${secondTitle}`,
    minutes: (first.minutes ?? 0) + (second.minutes ?? 0) || undefined,
    isTitleHidden: first.isTitleHidden || second.isTitleHidden,
  };
  return [...drafts.slice(0, index - 1), merged, ...drafts.slice(index + 1)];
}

/** The values to display: the draft's own, else the suggested ones. */
export function applySuggestion(draft, suggestion) {
  const { minutes = suggestion.minutes, area = suggestion.area, tag = suggestion.tag } = draft;
  return {
    ...draft,
    minutes,
    area,
    tag,
    icon: suggestion.icon,
    isApproximate: draft.minutes === undefined,
    isTagSuggested: draft.tag === undefined,
  };
}

/** Returns messages by field by draft id, or null when every draft is valid. */
export function validateDrafts(drafts) {
  const errors = drafts
    .map((draft) => [draft.id, validateValues(DraftSchema, draft)])
    .filter(([, messages]) => messages);
  return errors.length > 0 ? Object.fromEntries(errors) : null;
}

/** The timestamp at the time of day of `instant` on `date`. */
export function moveInstantToDate({ instant, date, getDateOfInstant }) {
  const countDaysTo = (time) =>
    differenceInCalendarDays(parseISO(date), parseISO(getDateOfInstant(time)));
  if (countDaysTo(instant) === 0) return instant;
  const time = Date.parse(instant) + countDaysTo(instant) * DAY_DURATION_MS;
  // Across a clock change, a time near midnight lands one hour outside the day.
  return new Date(time + countDaysTo(time) * HOUR_DURATION_MS).toISOString();
}

/** The fields to save for `draft`. `capture` is `{ source, capturedAt, coupleId }`. */
export function buildEntryFields({ draft, suggestion, capture, getDateOfInstant }) {
  const { minutes, area, tag, icon } = suggestion.isProvisional
    ? draft
    : applySuggestion(draft, suggestion);
  const date = draft.date ?? getDateOfInstant(capture.capturedAt);
  return {
    id: draft.id,
    coupleId: capture.coupleId,
    source: capture.source,
    title: draft.title.trim(),
    isTitleHidden: Boolean(draft.isTitleHidden),
    minutes,
    area,
    tag,
    tagSource: draft.edits?.tag ? 'user' : 'auto',
    icon,
    doneAt: moveInstantToDate({ instant: capture.capturedAt, date, getDateOfInstant }),
  };
}
