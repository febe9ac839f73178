import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSnackbar } from '../../../components';
import { translate } from '../../../i18n';
import { useCurrentUser } from '../../../session';

const ROUTES_WITH_CELEBRATION = ['Pair', 'EnterCode'];

/** Tells an inviter who is elsewhere in the app that their partner has joined. */
export function PartnerJoinListener() {
  const rootNavigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { partner } = useCurrentUser();
  const previousPartner = useRef(partner);

  useEffect(() => {
    const hasJoined = partner && !previousPartner.current;
    previousPartner.current = partner;
    if (hasJoined && !ROUTES_WITH_CELEBRATION.includes(rootNavigation.getCurrentRoute()?.name)) {
      showSnackbar({ message: translate('couples:paired.message', { name: partner.displayName }) });
    }
  }, [partner, rootNavigation, showSnackbar]);

  return null;
}
