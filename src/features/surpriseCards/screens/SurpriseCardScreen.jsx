import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDayOfInstant } from '../../../calendar';
import {
  AppText,
  Button,
  EnterTransition,
  OfflineNotice,
  QueryStateView,
  ScreenLayout,
} from '../../../components';
import { useCurrentUser } from '../../../session';
import { spacing } from '../../../theme';
import { useMarkSeen } from '../../unreadItems';
import { useCard } from '../api';
import { CardFace } from '../components/CardFace';
import { CardsSoloPrompt } from '../components/CardsSoloPrompt';
import { ConfettiBurst } from '../components/ConfettiBurst';
import { DeleteCardButton } from '../components/DeleteCardButton';
import { OpeningEnvelope } from '../components/OpeningEnvelope';
import { RevealControls } from '../components/RevealControls';
import { useCardSummary } from '../useCardSummary';

const ENVELOPE_WIDTH_PER_SCREEN_WIDTH = 0.76;
const MAX_LARGE_TEXT_LENGTH = 140;

function SealedCardView({ card, onOpened }) {
  const { t } = useTranslation('surpriseCards');
  const envelopeWidth = useWindowDimensions().width * ENVELOPE_WIDTH_PER_SCREEN_WIDTH;
  const { isOwn, title } = useCardSummary(card);
  const isSealed = card.status === 'sealed';
  return (
    <ScreenLayout
      title={t('title')}
      hasGlow
      action={isOwn && isSealed && <DeleteCardButton card={card} />}
      footer={<RevealControls card={card} />}
    >
      <OfflineNotice message={t('offline')} />
      <View style={[styles.content, styles.sealedContent]}>
        <OpeningEnvelope card={card} width={envelopeWidth} onOpened={onOpened} />
        <View style={[styles.caption, !isSealed && styles.hidden]}>
          <AppText role="heading" variant="headline" align="center">
            {title}
          </AppText>
          <AppText color="secondaryText" align="center">
            {t('sealedHint')}
          </AppText>
        </View>
      </View>
    </ScreenLayout>
  );
}

function RevealedCardView({ navigation, card, hasConfetti }) {
  const { t } = useTranslation('surpriseCards');
  const day = useDayOfInstant(card.revealedAt);
  const { isOwn, senderName } = useCardSummary(card);
  const footer = (
    <Button
      variant="tonal"
      icon={PenLine}
      label={t(isOwn ? 'writeAnother' : 'writeBack')}
      onPress={() => navigation.navigate('SurpriseCardForm')}
    />
  );
  return (
    <ScreenLayout title={t('title')} hasGlow footer={footer}>
      <EnterTransition style={styles.content}>
        <CardFace design={card.design} senderName={senderName}>
          <AppText
            variant={card.content.length > MAX_LARGE_TEXT_LENGTH ? 'note' : 'title'}
            align="center"
            selectable
            style={styles.message}
          >
            {card.content}
          </AppText>
        </CardFace>
        <AppText variant="detail" color="secondaryText" align="center">
          {t('revealedOn', { day })}
        </AppText>
      </EnterTransition>
      {hasConfetti && <ConfettiBurst />}
    </ScreenLayout>
  );
}

function CardView({ navigation, card, playsOpening }) {
  const [startsInEnvelope] = useState(Boolean(playsOpening) || card.status === 'sealed');
  const [isInEnvelope, setIsInEnvelope] = useState(startsInEnvelope);
  useMarkSeen({ itemId: card.id });
  if (isInEnvelope) return <SealedCardView card={card} onOpened={() => setIsInEnvelope(false)} />;
  return <RevealedCardView navigation={navigation} card={card} hasConfetti={startsInEnvelope} />;
}

export function SurpriseCardScreen({ navigation, route }) {
  const { t } = useTranslation('surpriseCards');
  const { cardId, playsOpening } = route.params;
  const { partner } = useCurrentUser();
  const query = useCard(cardId);
  const isDeleted = query.error?.status === 404;

  if (partner && query.data && !isDeleted) {
    return (
      <CardView
        key={cardId}
        navigation={navigation}
        card={query.data}
        playsOpening={playsOpening}
      />
    );
  }
  return (
    <ScreenLayout title={t('title')}>
      {partner ? <QueryStateView query={query} /> : <CardsSoloPrompt />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  sealedContent: { alignItems: 'center' },
  caption: { alignSelf: 'stretch', gap: spacing.sm },
  hidden: { opacity: 0 },
  message: { padding: spacing.sm },
});
