import Download from 'lucide-react-native/icons/download';
import FileArchive from 'lucide-react-native/icons/file-archive';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../../components';
import { useExportData } from '../api';
import { ConnectionNotices } from '../components/ConnectionNotices';
import { FactCard } from '../components/FactCard';
import { DownloadIllustration } from '../components/illustrations';
import { PageIntro } from '../components/PageIntro';
import { ReauthenticatedButton } from '../components/ReauthenticatedButton';

export function ExportDataScreen() {
  const { t } = useTranslation('privacy');
  const exportData = useExportData();
  return (
    <ScreenLayout
      hasGlow
      title={t('export.title')}
      footer={
        <ReauthenticatedButton
          textKey="export"
          icon={Download}
          onConfirm={exportData.mutateAsync}
        />
      }
    >
      <ConnectionNotices unsyncedMessage={t('export.unsynced')} />
      <PageIntro
        illustration={DownloadIllustration}
        title={t('export.heading')}
        message={t('export.message')}
      />
      <FactCard icon={FileArchive} tone="rhythm" textKey="export.contents" />
      <FactCard icon={LockOpen} tone="partner" textKey="export.safety" />
    </ScreenLayout>
  );
}
