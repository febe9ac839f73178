import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Card } from '../../../components';
import { formatFullDate } from '../../../i18n/formatters';
import { radii, spacing } from '../../../theme';
import { useShowCard } from '../api';
import { useCardSummary } from '../useCardSummary';
import { CardArtwork } from './CardArtwork';

/** A revealed card in the two-column collection. */
export function CollectionTile({ card, isLeftColumn }) {
  const { t } = useTranslation('surpriseCards');
  const { isOwn, senderName, title } = useCardSummary(card);
  const showCard = useShowCard();
  return (
    <Card
      aria-label={t('tileLabel', { title, content: card.content })}
      onPress={() => showCard(card)}
      style={[styles.tile, isLeftColumn ? styles.leftTile : styles.rightTile]}
    >
      <CardArtwork design={card.design} style={styles.artwork} />
      <AppText variant="note" numberOfLines={2} style={styles.content}>
        {card.content}
      </AppText>
      <View style={styles.byline}>
        <Avatar name={senderName} isPartner={!isOwn} size={22} />
        <AppText variant="caption" color="secondaryText" style={styles.date}>
          {formatFullDate(card.revealedAt)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.sm, padding: 6, paddingBottom: spacing.md },
  leftTile: { marginRight: spacing.md / 2 },
  rightTile: { marginLeft: spacing.md / 2 },
  artwork: { borderRadius: radii.control },
  content: { marginHorizontal: spacing.sm, marginBottom: 'auto', fontSize: 15, lineHeight: 21 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 6, marginHorizontal: spacing.sm },
  date: { flex: 1 },
});
