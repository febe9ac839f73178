import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Button } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { radii, spacing, useAppTheme } from '../../../theme';
import { useRevealVote } from '../api';
import { useCardSummary } from '../useCardSummary';

function Readiness({ name, isPartner = false, isReady }) {
  const { t } = useTranslation('surpriseCards');
  const { colors } = useAppTheme();
  const personTone = isPartner ? 'partner' : 'primary';
  const tone = isReady ? personTone : 'neutral';
  const status = t(isReady ? 'readiness.ready' : 'readiness.notReady');
  return (
    <View
      accessible
      role="group"
      aria-label={t('readiness.label', { name, status })}
      style={[styles.readiness, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Avatar name={name} isPartner={isPartner} size={26} />
      <AppText variant="label" color={tone}>
        {status}
      </AppText>
      {isReady && <Check size={16} color={colors[tone]} />}
    </View>
  );
}

/** Who is ready to open `card`, and the user's Reveal button. `onVoted` gets the updated card. */
export function RevealControls({ card, onVoted }) {
  const { t } = useTranslation('surpriseCards');
  const { haptics } = useDeviceAdapters();
  const { ownName, partnerName, isUserReady, isPartnerReady } = useCardSummary(card);
  const vote = useRevealVote({ onSuccess: onVoted });

  function sendVote() {
    haptics.playImpact();
    vote.mutate(card);
  }

  return (
    <View style={styles.controls}>
      <View aria-live="polite" style={styles.people}>
        <Readiness name={ownName} isReady={isUserReady} />
        <Readiness name={partnerName} isReady={isPartnerReady} isPartner />
      </View>
      <View style={styles.action}>
        {isUserReady ? (
          <AppText color="secondaryText" align="center">
            {t(isPartnerReady ? 'opening' : 'awaitingPartner', { name: partnerName })}
          </AppText>
        ) : (
          <Button
            icon={Sparkles}
            label={t('reveal')}
            isLoading={vote.isPending}
            onPress={sendVote}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  people: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  readiness: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
  },
  action: { justifyContent: 'center', minHeight: 54 },
});
