import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../device';
import { formatRequestSentence } from './wording';

/** Returns `shareRequest(request)`, which opens the system share sheet with its sentence. */
export function useShareRequest() {
  const { t } = useTranslation('helpRequests');
  const { sharing } = useDeviceAdapters();
  return (request) =>
    sharing.shareText(t('handOff.text', { sentence: formatRequestSentence(request) }));
}
