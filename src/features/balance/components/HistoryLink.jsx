import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScalePressable } from '../../../components';
import { formatMinuteCount } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';

/** Makes a bar open its entries, and reads its `split` out. `filters` are History's parameters. */
export function HistoryLink({ label, split, filters, ...pressableProps }) {
  const { t } = useTranslation('balance');
  const navigation = useNavigation();
  const { partner } = useCurrentUser();
  return (
    <ScalePressable
      aria-label={t('barLabel', {
        label,
        name: partner.displayName,
        own: formatMinuteCount(split.ownMinutes),
        partner: formatMinuteCount(split.partnerMinutes),
      })}
      onPress={() => navigation.navigate('History', filters)}
      {...pressableProps}
    />
  );
}
