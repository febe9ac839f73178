import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { usePendingInviteCode } from '../usePendingInviteCode';

export function PendingInviteNotice() {
  const { t } = useTranslation('couples');
  const [code] = usePendingInviteCode();
  if (!code) return null;
  return <Notice icon={HeartHandshake} tone="partner" message={t('join.pending', { code })} />;
}
