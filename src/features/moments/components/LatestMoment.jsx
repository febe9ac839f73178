import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconTile, useHasLargeText } from '../../../components';
import { useCurrentUser, usePartnerName } from '../../../session';
import { radii, spacing, useAppTheme } from '../../../theme';
import { hasPhoto, MomentPhoto } from './MomentPhoto';
import { MomentSyncStatus } from './MomentSyncStatus';

const THUMBNAIL_SIZE = 48;

/** One line of the newest moment, which opens the list of all. */
export function LatestMoment({ moment }) {
  const { t } = useTranslation('moments');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const partnerName = usePartnerName();
  const hasLargeText = useHasLargeText();
  return (
    <Card onPress={() => navigation.navigate('AllMoments')} style={[styles.row, styles.card]}>
      {hasPhoto(moment) ? (
        <MomentPhoto moment={moment} style={styles.thumbnail} />
      ) : (
        <IconTile icon={LayoutGrid} size={THUMBNAIL_SIZE} />
      )}
      <View style={styles.texts}>
        <AppText variant="label" color="secondaryText" numberOfLines={1}>
          {moment.userId === userId ? t('latestOwn') : t('latestPartner', { name: partnerName })}
        </AppText>
        <AppText variant="note" numberOfLines={1}>
          {moment.text}
        </AppText>
        <MomentSyncStatus moment={moment} />
      </View>
      <View style={[styles.row, hasLargeText && styles.fullWidth]}>
        <AppText variant="detailStrong" color="primary">
          {t('seeAll')}
        </AppText>
        <ChevronRight size={18} color={colors.primary} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fullWidth: { width: '100%' },
  card: { flexWrap: 'wrap', padding: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.tile },
  texts: { flex: 1 },
});
