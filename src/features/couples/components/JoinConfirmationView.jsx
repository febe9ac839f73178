import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorIllustration,
  QueryStateView,
  ScreenLayout,
  StateMessage,
} from '../../../components';
import { formatShortName } from '../../../i18n/formatters';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { useInvite, useJoinCouple } from '../api';
import { InviteIllustration } from './illustrations';
import { PairingIntro } from './PairingIntro';
import { SharingSummary } from './SharingSummary';

/** The screen that names the inviter of `code` and joins with one tap, or says why it cannot. */
export function JoinConfirmationView({ code, onDismiss }) {
  const { t } = useTranslation('couples', { keyPrefix: 'join' });
  const inviteQuery = useInvite(code);
  const joinCouple = useJoinCouple();
  const name = inviteQuery.data?.inviterName;

  if (inviteQuery.isError && !inviteQuery.error.isRetryable) {
    return (
      <ScreenLayout hasGlow footer={<Button label={t('continue')} onPress={onDismiss} />}>
        <StateMessage
          illustration={<ErrorIllustration />}
          title={t('refusedTitle')}
          message={getErrorMessage(inviteQuery.error)}
        />
      </ScreenLayout>
    );
  }

  const footer = (
    <>
      {inviteQuery.data && (
        <Button
          label={t('confirm', { name: formatShortName(name) })}
          isLoading={joinCouple.isPending}
          onPress={() => joinCouple.mutate(code)}
        />
      )}
      <Button variant="text" label={t('decline')} onPress={onDismiss} />
    </>
  );

  return (
    <ScreenLayout hasGlow footer={footer}>
      <QueryStateView query={inviteQuery}>
        <PairingIntro
          illustration={<InviteIllustration width={240} />}
          title={t('title', { name })}
          message={t('message')}
        />
        <SharingSummary />
      </QueryStateView>
    </ScreenLayout>
  );
}
