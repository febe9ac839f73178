import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Notice, OfflineNotice } from '../../../components';
import { useUnsyncedRecordCount } from '../../../offline';

/** For an action that needs the server. `unsyncedMessage` shows while writes are queued. */
export function ConnectionNotices({ unsyncedMessage }) {
  const { t } = useTranslation('privacy');
  const hasUnsyncedRecords = useUnsyncedRecordCount() > 0;
  return (
    <>
      <OfflineNotice message={t('offline')} />
      {hasUnsyncedRecords && <Notice icon={CloudUpload} message={unsyncedMessage} />}
    </>
  );
}
