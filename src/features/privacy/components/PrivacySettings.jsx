import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { Card, IconTile, ListRow } from '../../../components';
import { useCurrentUser } from '../../../session';
import { useArchives } from '../api';
import { formatArchivePeriod } from '../formatArchive';

function RouteRow({ icon, tone, routeName, routeParams, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={() => navigation.navigate(routeName, routeParams)}
      {...rowProps}
    />
  );
}

function ExportRow(rowProps) {
  return <RouteRow icon={Download} tone="rhythm" routeName="ExportData" {...rowProps} />;
}

export function ExportFirstCard() {
  const { t } = useTranslation('privacy');
  return (
    <Card isList>
      <ExportRow title={t('deletion.exportFirst')} subtitle={t('export.subtitle')} />
    </Card>
  );
}

export function PrivacySettings() {
  const { t } = useTranslation('privacy');
  const { partner } = useCurrentUser();
  const archives = useArchives().data?.results ?? [];
  return (
    <>
      <RouteRow
        icon={ShieldCheck}
        tone="care"
        routeName="Privacy"
        title={t('overview.title')}
        subtitle={t('overview.subtitle')}
      />
      <ExportRow title={t('export.title')} subtitle={t('export.subtitle')} />
      {archives.map((archive) => (
        <RouteRow
          key={archive.id}
          icon={Archive}
          tone="primary"
          routeName="Archive"
          routeParams={{ archiveId: archive.id }}
          title={t('archive.title')}
          subtitle={formatArchivePeriod(archive)}
        />
      ))}
      {partner && (
        <RouteRow icon={Unlink} tone="neutral" routeName="Unpair" title={t('unpair.title')} />
      )}
      <RouteRow icon={Trash} tone="error" routeName="DeleteAccount" title={t('deletion.title')} />
    </>
  );
}
