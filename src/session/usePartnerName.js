import { formatShortName } from '../i18n/formatters';
import { useCurrentUser } from './SessionContext';

/** The name of the partner of `user` for a button or a sentence. It is empty while solo. */
export function getPartnerName(user) {
  return formatShortName(user.partner?.displayName ?? '');
}

export function usePartnerName() {
  return getPartnerName(useCurrentUser());
}
