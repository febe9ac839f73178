import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { BADGES_BY_NEED } from '../vocabulary';

export function NeedBadge({ need, style }) {
  const { t } = useTranslation('feelings');
  if (!need) return null;
  return <Badge label={t(`needs.${need}.wish`)} style={style} {...BADGES_BY_NEED[need]} />;
}
