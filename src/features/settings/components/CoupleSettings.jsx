import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../../components';
import { formatTimezoneCity } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { SettingsRow } from './SettingsGroup';

export function CoupleSettings() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { partner, couple, timezone } = useCurrentUser();
  const timezoneRowProps = { icon: Globe, tone: 'rhythm', title: t('timezone.title') };

  if (!partner) {
    return (
      <>
        <SettingsRow
          icon={UserPlus}
          tone="partner"
          title={t('common:states.soloAction')}
          subtitle={t(couple ? 'partner.waiting' : 'partner.solo')}
          onPress={() => navigation.navigate('Pair')}
        />
        <SettingsRow
          {...timezoneRowProps}
          subtitle={t('timezone.followsDevice', { city: formatTimezoneCity(timezone) })}
        />
      </>
    );
  }

  const month = new Date(couple.pairedAt).toLocaleDateString(undefined, {
    month: 'long',
    year: 'numeric',
  });
  return (
    <>
      <ListRow
        leading={<Avatar name={partner.displayName} isPartner size={40} />}
        title={partner.displayName}
        subtitle={t('partner.pairedSince', { month })}
      />
      <SettingsRow
        {...timezoneRowProps}
        subtitle={formatTimezoneCity(couple.timezone)}
        onPress={() => navigation.navigate('Timezone')}
      />
    </>
  );
}
