import { addEventListener, getInitialURL } from 'expo-linking';
import { use, useEffect, useEffectEvent } from 'react';
import { useSnackbar } from '../../../components';
import { translate } from '../../../i18n';
import { DeviceStoreContext } from '../../../offline/storedValues';
import { useCurrentUser } from '../../../session';
import { parseInviteLink } from '../inviteCodes';
import { usePendingInviteCode } from '../usePendingInviteCode';

// The listener remounts at sign-in, whereas each launch has exactly one device store. A module
// flag would miss links on Android, which keeps modules loaded between launches.
const storesWithHandledInitialUrl = new WeakSet();

/** Stores the code of an opened invite link, for onboarding to confirm. */
export function InviteLinkListener() {
  const deviceStore = use(DeviceStoreContext);
  const partner = useCurrentUser()?.partner;
  const showSnackbar = useSnackbar();
  const [, setPendingCode] = usePendingInviteCode();

  const handleUrl = useEffectEvent((url) => {
    const code = parseInviteLink(url);
    if (!code) return;
    if (partner)
      showSnackbar({
        message: translate('couples:join.alreadyPaired', { name: partner.displayName }),
      });
    else setPendingCode(code);
  });

  useEffect(() => {
    if (!storesWithHandledInitialUrl.has(deviceStore)) {
      storesWithHandledInitialUrl.add(deviceStore);
      getInitialURL().then((url) => handleUrl(url));
    }
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [deviceStore]);

  return null;
}
