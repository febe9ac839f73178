import { translate } from '../i18n';

const TOO_SMALL_KEYS = { string: 'textTooShort', number: 'numberTooSmall', array: 'listTooShort' };
const TOO_BIG_KEYS = { string: 'textTooLong', number: 'numberTooLarge', array: 'listTooLong' };

function getMessageKey(issue) {
  if (issue.code === 'invalid_value') return 'choice';
  if (issue.input === '' || issue.input === null || issue.input === undefined) return 'required';
  if (issue.code === 'too_small') return TOO_SMALL_KEYS[issue.origin];
  if (issue.code === 'too_big') return TOO_BIG_KEYS[issue.origin];
  return issue.format === 'email' ? 'email' : 'invalid';
}

function describeIssue(issue) {
  const { minimum, maximum } = issue;
  return translate([`validation.${getMessageKey(issue)}`, 'validation.invalid'], {
    minimum,
    maximum,
  });
}

/** Trims every text value as the server does. Passwords are kept as typed. */
export function trimValues(values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' && !/password/i.test(name) ? value.trim() : value,
    ]),
  );
}

/** Returns the first user-facing message per invalid field, or null when `values` are valid. */
export function validateValues(schema, values) {
  const { error } = schema.safeParse(trimValues(values), { error: describeIssue });
  if (!error) return null;
  const messagesByField = {};
  for (const issue of error.issues) messagesByField[issue.path[0]] ??= issue.message;
  return messagesByField;
}
