import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hand from 'lucide-react-native/icons/hand';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../../components';
import { formatShortName } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { FactCard } from '../components/FactCard';
import { PadlockIllustration } from '../components/illustrations';
import { PageIntro } from '../components/PageIntro';

export function PrivacyScreen() {
  const { t } = useTranslation('privacy');
  const { partner } = useCurrentUser();
  const name = partner ? formatShortName(partner.displayName) : t('overview.unnamedPartner');
  return (
    <ScreenLayout hasGlow title={t('overview.title')}>
      <PageIntro
        illustration={PadlockIllustration}
        title={t('overview.heading')}
        message={t('overview.message')}
      />
      <FactCard icon={ShieldCheck} tone="care" textKey="overview.neverSold" />
      <FactCard icon={Eye} tone="partner" textKey="overview.shared" name={name} />
      <FactCard icon={EyeOff} tone="primary" textKey="overview.private" />
      <FactCard icon={Database} tone="rhythm" textKey="overview.stored" />
      <FactCard icon={Lock} tone="care" textKey="overview.encrypted" />
      <FactCard icon={Hand} tone="presence" textKey="overview.choices" />
    </ScreenLayout>
  );
}
