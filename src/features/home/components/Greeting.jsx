import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useClockValue } from '../../../calendar';
import { AppText } from '../../../components';
import { formatShortName } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';

const NARROW_SCREEN_WIDTH = 375;

function getDayPeriod(time) {
  const hour = new Date(time).getHours();
  if (hour >= 5 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function Greeting() {
  const { t } = useTranslation('home');
  const { displayName, partner } = useCurrentUser();
  const { width, fontScale } = useWindowDimensions();
  const dayPeriod = useClockValue(getDayPeriod);
  const greetingKey = width / fontScale < NARROW_SCREEN_WIDTH ? 'short' : dayPeriod;
  return (
    <>
      <AppText role="heading" variant="title" numberOfLines={2}>
        {t(`greeting.${greetingKey}`, { name: formatShortName(displayName) })}
      </AppText>
      <AppText variant="detail" color="secondaryText" numberOfLines={1}>
        {partner ? t('couple', { name: partner.displayName }) : t('solo')}
      </AppText>
    </>
  );
}
