import { DAY_DURATION_MS } from '../../calendar/dates';
import { translate } from '../../i18n';

/** The prompt for the couple-local `date` (YYYY-MM-DD), which is the same on both phones. */
export function getDailyPrompt(date) {
  const prompts = translate('gratitude:prompts', { returnObjects: true });
  return prompts[(Date.parse(date) / DAY_DURATION_MS) % prompts.length];
}
