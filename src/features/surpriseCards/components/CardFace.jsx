import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../../components';
import { radii, spacing, useAppTheme } from '../../../theme';
import { CardArtwork } from './CardArtwork';

/** A full-size card: its picture, its message (`children`) and the sender's signature. */
export function CardFace({ design, senderName, isCompact = false, children }) {
  const { t } = useTranslation('surpriseCards');
  const { shadows } = useAppTheme();
  return (
    <Card style={[styles.card, { boxShadow: shadows.floating }]}>
      <CardArtwork design={design} style={[styles.artwork, isCompact && styles.compactArtwork]} />
      <View style={styles.message}>
        {children}
        <AppText variant="note" color="secondaryText" align="center">
          {t('signature', { name: senderName })}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
  artwork: { borderRadius: radii.control },
  compactArtwork: { aspectRatio: 3 },
  message: { gap: spacing.sm, padding: spacing.sm, paddingVertical: spacing.lg },
});
