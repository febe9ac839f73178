import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components';
import { KeepsakeBoxIllustration } from './illustrations';

export function EmptyArchiveMessage() {
  const { t } = useTranslation('privacy');
  return (
    <StateMessage
      illustration={<KeepsakeBoxIllustration />}
      title={t('archive.empty.title')}
      message={t('archive.empty.message')}
    />
  );
}
