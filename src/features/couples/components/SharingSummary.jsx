import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { AppText, Card, IconTile, ListRow } from '../../../components';

/** Says what pairing shares and what stays private. */
export function SharingSummary({ isCompact = false }) {
  const { t } = useTranslation('couples', { keyPrefix: 'sharing' });
  if (isCompact) {
    return (
      <AppText variant="caption" color="secondaryText" align="center">
        {t('compact')}
      </AppText>
    );
  }
  return (
    <Card isList>
      <ListRow
        leading={<IconTile icon={Scale} />}
        title={t('sharedTitle')}
        subtitle={t('shared')}
      />
      <ListRow
        leading={<IconTile icon={LockKeyhole} tone="care" />}
        title={t('privateTitle')}
        subtitle={t('private')}
      />
    </Card>
  );
}
