import { formatShortName } from '../../i18n/formatters';
import { useCurrentUser } from '../../session';

/** The partner's name at a length that fits a sentence, or null while solo. */
export function usePartnerName() {
  const { partner } = useCurrentUser();
  return partner && formatShortName(partner.displayName);
}
