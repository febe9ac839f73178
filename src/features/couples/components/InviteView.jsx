import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { useClockValue } from '../../../calendar';
import { Button, CoupleIllustration, OfflineNotice, ScreenLayout } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { useCurrentUser } from '../../../session';
import { useCreateInvite } from '../api';
import { InviteIllustration } from './illustrations';
import { InviteCard } from './InviteCard';
import { PairingIntro } from './PairingIntro';
import { SharingSummary } from './SharingSummary';

function getInviteStatus(couple, time) {
  if (!couple) return 'none';
  return new Date(couple.inviteExpiresAt) > new Date(time) ? 'open' : 'expired';
}

/** The screen on which a solo user creates and shares an invite. `action` goes in the top bar. */
export function InviteView({ action, onEnterCode }) {
  const { t } = useTranslation('couples', { keyPrefix: 'invite' });
  const { couple } = useCurrentUser();
  const { sharing } = useDeviceAdapters();
  const createInvite = useCreateInvite();
  const status = useClockValue((time) => getInviteStatus(couple, time));
  const isOpen = status === 'open';

  function shareInvite({ inviteUrl, inviteCode }) {
    sharing.shareText(t('shareMessage', { url: inviteUrl, code: inviteCode }));
  }

  const footer = (
    <>
      {isOpen ? (
        <Button icon={Share} label={t('share')} onPress={() => shareInvite(couple)} />
      ) : (
        <Button
          icon={UserPlus}
          label={t(status === 'expired' ? 'renew' : 'create')}
          isLoading={createInvite.isPending}
          onPress={createInvite.mutate}
        />
      )}
      <Button variant="tonal" label={t('enterCode')} onPress={onEnterCode} />
    </>
  );

  return (
    <ScreenLayout hasGlow action={action} footer={footer}>
      <OfflineNotice message={t('offline')} />
      <PairingIntro
        illustration={isOpen ? <InviteIllustration width={176} /> : <CoupleIllustration />}
        title={t(`${status}.title`)}
        message={t(`${status}.message`)}
      />
      {isOpen && <InviteCard invite={couple} />}
      <SharingSummary isCompact={isOpen} />
    </ScreenLayout>
  );
}
