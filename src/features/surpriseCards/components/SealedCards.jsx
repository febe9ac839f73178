import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, ListRow, ScalePressable } from '../../../components';
import { spacing } from '../../../theme';
import { useMarkSeen } from '../../unreadItems';
import { useShowCard } from '../api';
import { useCardSummary } from '../useCardSummary';
import { Envelope } from './Envelope';
import { RevealControls } from './RevealControls';

const ENVELOPE_WIDTH_PER_SCREEN_HEIGHT = 0.27;

/** After the user's vote, an unread item means the opening, which `useUnseenOpening` needs. */
function useMarkEnvelopeSeen(card) {
  const { isUserReady } = useCardSummary(card);
  useMarkSeen({ itemId: isUserReady ? null : card.id });
}

function FeaturedCard({ card }) {
  const { height } = useWindowDimensions();
  const { title } = useCardSummary(card);
  const showCard = useShowCard();
  useMarkEnvelopeSeen(card);

  function handleVoted(votedCard) {
    if (votedCard.status === 'revealed') showCard(votedCard, { playsOpening: true });
  }

  return (
    <Card>
      <ScalePressable onPress={() => showCard(card)} style={styles.summary}>
        <View style={styles.tiltedEnvelope}>
          <Envelope design={card.design} width={height * ENVELOPE_WIDTH_PER_SCREEN_HEIGHT} />
        </View>
        <AppText variant="title" align="center" numberOfLines={2}>
          {title}
        </AppText>
      </ScalePressable>
      <RevealControls card={card} onVoted={handleVoted} />
    </Card>
  );
}

function SealedCardRow({ card }) {
  const { t } = useTranslation('surpriseCards');
  const { title, partnerName, isUserReady, isPartnerReady } = useCardSummary(card);
  const showCard = useShowCard();
  useMarkEnvelopeSeen(card);
  const unvotedKey = isPartnerReady ? 'row.partnerReady' : 'row.sealed';
  return (
    <ListRow
      leading={<Envelope design={card.design} width={60} />}
      title={title}
      subtitle={t(isUserReady ? 'row.userReady' : unvotedKey, { name: partnerName })}
      hasChevron
      onPress={() => showCard(card)}
    />
  );
}

/** The newest sealed card as a large envelope, and the others as rows. */
export function SealedCards({ cards }) {
  const [newestCard, ...olderCards] = cards;
  return (
    <>
      <FeaturedCard key={newestCard.id} card={newestCard} />
      {olderCards.length > 0 && (
        <Card isList>
          {olderCards.map((card) => (
            <SealedCardRow key={card.id} card={card} />
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.gutter, paddingTop: spacing.md },
  tiltedEnvelope: { transform: [{ rotate: '-3deg' }] },
});
