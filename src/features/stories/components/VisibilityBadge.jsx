import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';

const BADGE_PROPS = { private: { icon: Lock }, shared: { icon: Share, tone: 'primary' } };

export function VisibilityBadge({ visibility }) {
  const { t } = useTranslation('stories');
  return <Badge label={t(`visibility.${visibility}`)} {...BADGE_PROPS[visibility]} />;
}
