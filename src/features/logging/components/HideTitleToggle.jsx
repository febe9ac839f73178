import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { PillField } from './PillField';

export function HideTitleToggle({ partnerName, isHidden, onChange }) {
  const { t } = useTranslation('logging');
  const name = partnerName ?? t('card.futurePartner');
  return (
    <PillField
      role="switch"
      aria-checked={isHidden}
      aria-label={t('card.hideTitle', { name })}
      label={t(isHidden ? 'card.titleHiddenFrom' : 'card.titleShownTo', { name })}
      valueLabel={t(isHidden ? 'card.show' : 'card.hide')}
      tone={isHidden ? 'primary' : 'neutral'}
      icon={isHidden ? Eye : EyeOff}
      onPress={() => onChange(!isHidden)}
    />
  );
}
