import { translate } from '../../i18n';
import { formatShortName } from '../../i18n/formatters';

/** `partnerName` is empty once that partner has deleted their account. */
export function formatArchiveTitle({ partnerName }) {
  if (!partnerName) return translate('privacy:archive.headingWithoutName');
  return translate('privacy:archive.heading', { name: formatShortName(partnerName) });
}

/** "Nov 2025 – Jan 2026", or "Jan 2026" within one month. */
export function formatArchivePeriod({ pairedAt, endedAt }) {
  const [firstMonth, lastMonth] = [pairedAt, endedAt].map((instant) =>
    new Date(instant).toLocaleDateString(undefined, { month: 'short', year: 'numeric' }),
  );
  return firstMonth === lastMonth ? firstMonth : `${firstMonth} – ${lastMonth}`;
}
