import { TodosPartialUpdateBody } from '../../api/generated/schemas';
import { validateValues } from '../../forms';
import { translate } from '../../i18n';

/** Returns a message per invalid field of the new or changed `fields`, or null. */
export function validateTodo(fields) {
  const messages = validateValues(TodosPartialUpdateBody, fields);
  const isReminderPast = fields.remindAt && Date.parse(fields.remindAt) <= Date.now();
  if (!isReminderPast) return messages;
  return { ...messages, remindAt: translate('todos:editor.reminderInPast') };
}
