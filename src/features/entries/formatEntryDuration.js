import { translate } from '../../i18n';
import { formatMinuteCount } from '../../i18n/formatters';

/** "45 min", or "about 15 min" for an estimate. */
export function formatEntryDuration({ minutes, isApproximate }) {
  const duration = formatMinuteCount(minutes);
  return isApproximate ? translate('entries:approximate', { duration }) : duration;
}
