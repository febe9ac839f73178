import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Avatar, ScreenLayout } from '../../../components';
import { formatShortName } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { useDeleteAccount } from '../api';
import { ConnectionNotices } from '../components/ConnectionNotices';
import { FactCard } from '../components/FactCard';
import { SunsetIllustration } from '../components/illustrations';
import { PageIntro } from '../components/PageIntro';
import { ExportFirstCard } from '../components/PrivacySettings';
import { ReauthenticatedButton } from '../components/ReauthenticatedButton';

export function DeleteAccountScreen() {
  const { t } = useTranslation('privacy');
  const { partner } = useCurrentUser();
  const deleteAccount = useDeleteAccount();
  return (
    <ScreenLayout
      title={t('deletion.title')}
      footer={
        <ReauthenticatedButton
          textKey="deletion"
          isDestructive
          onConfirm={deleteAccount.mutateAsync}
        />
      }
    >
      <ConnectionNotices unsyncedMessage={t('deletion.unsynced')} />
      <PageIntro
        illustration={SunsetIllustration}
        title={t('deletion.heading')}
        message={t('deletion.message')}
      />
      <ExportFirstCard />
      <FactCard icon={LogOut} tone="neutral" textKey="deletion.immediate" />
      <FactCard icon={Eraser} tone="primary" textKey="deletion.erased" />
      {partner && (
        <FactCard
          leading={<Avatar name={partner.displayName} isPartner size={36} />}
          tone="partner"
          textKey="deletion.partner"
          name={formatShortName(partner.displayName)}
        />
      )}
    </ScreenLayout>
  );
}
