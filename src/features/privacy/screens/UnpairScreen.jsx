import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  ConfirmSheet,
  ErrorText,
  ScreenLayout,
  StateMessage,
} from '../../../components';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { formatShortName } from '../../../i18n/formatters';
import { useIsOnline } from '../../../offline';
import { useCurrentUser } from '../../../session';
import { useLeaveCouple } from '../api';
import { ConnectionNotices } from '../components/ConnectionNotices';
import { FactCard } from '../components/FactCard';
import { TwoBoatsIllustration } from '../components/illustrations';
import { PageIntro } from '../components/PageIntro';

function UnpairPrompt({ user }) {
  const { t } = useTranslation('privacy');
  const isOnline = useIsOnline();
  const leaveCouple = useLeaveCouple();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = formatShortName(user.partner.displayName);
  const closeSheet = () => setIsConfirming(false);

  const footer = (
    <>
      <ErrorText align="center" message={leaveCouple.error && getErrorMessage(leaveCouple.error)} />
      <Button
        variant="destructive"
        label={t('unpair.action', { name })}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
  return (
    <ScreenLayout title={t('unpair.title')} footer={footer}>
      <ConnectionNotices unsyncedMessage={t('unpair.unsynced', { name })} />
      <PageIntro
        illustration={TwoBoatsIllustration}
        title={t('unpair.heading')}
        message={t('unpair.message')}
      />
      <FactCard
        leading={<Avatar name={user.displayName} size={36} />}
        tone="primary"
        textKey="unpair.own"
      />
      <FactCard
        leading={<Avatar name={user.partner.displayName} isPartner size={36} />}
        tone="partner"
        textKey="unpair.partner"
        name={name}
      />
      <FactCard icon={CircleStop} tone="neutral" textKey="unpair.ending" name={name} />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={closeSheet}
        title={t('unpair.confirm.title', { name })}
        message={t('unpair.confirm.message')}
        confirmLabel={t('unpair.confirm.action')}
        cancelLabel={t('unpair.confirm.cancel')}
        isLoading={leaveCouple.isPending}
        onConfirm={() => leaveCouple.mutate(user.coupleId, { onError: closeSheet })}
      />
    </ScreenLayout>
  );
}

export function UnpairScreen({ navigation }) {
  const { t } = useTranslation('privacy');
  const user = useCurrentUser();
  if (user.partner) return <UnpairPrompt key={user.coupleId} user={user} />;
  return (
    <ScreenLayout hasGlow>
      <StateMessage
        illustration={<TwoBoatsIllustration />}
        title={t('unpair.done.title')}
        message={t('unpair.done.message')}
        action={{ label: t('unpair.done.action'), onPress: () => navigation.navigate('Home') }}
      />
    </ScreenLayout>
  );
}
