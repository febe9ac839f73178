import { translate } from '../../i18n';
import { formatQuote } from '../../i18n/formatters';
import { getPartnerName } from '../../session';

function getHeadlineKey(thankYou, viewer) {
  if (thankYou.syncStatus === 'failed') return 'unsent';
  return thankYou.fromUserId === viewer.id ? 'given' : 'received';
}

function formatMessage({ text, entry }) {
  if (text) return formatQuote(text);
  return entry ? null : translate('thankYous:noNote');
}

/** The texts that `viewer` reads. `message` is null for a thank-you that only names an entry. */
export function describeThankYou(thankYou, viewer) {
  const name = getPartnerName(viewer);
  return {
    headline: translate(`thankYous:${getHeadlineKey(thankYou, viewer)}`, { name }),
    message: formatMessage(thankYou),
    entryTitle: thankYou.entry && (thankYou.entry.title ?? translate('entries:hiddenTitle')),
  };
}
