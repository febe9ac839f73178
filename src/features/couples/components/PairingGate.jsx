import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText, Button, ScreenLayout, useIsScreenFocused } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { useCurrentUser } from '../../../session';
import { spacing } from '../../../theme';
import { PairedAnimation } from './PairedAnimation';

const CELEBRATION_DURATION_MS = 6000;

function PairedCelebration({ onDone }) {
  const { t } = useTranslation('couples', { keyPrefix: 'paired' });
  const { displayName, partner } = useCurrentUser();
  const { haptics } = useDeviceAdapters();
  const message = t('message', { name: partner.displayName });
  const finishCelebration = useEffectEvent(onDone);

  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => finishCelebration(), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [haptics, message]);

  return (
    <ScreenLayout hasGlow footer={<Button label={t('continue')} onPress={onDone} />}>
      <View style={styles.content}>
        <PairedAnimation name={displayName} partnerName={partner.displayName} />
        <AppText role="heading" variant="headline" align="center">
          {t('title')}
        </AppText>
        <AppText variant="note" color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
    </ScreenLayout>
  );
}

/** Shows `children` while the user is solo. Once paired, it celebrates and then calls `onDone`. */
export function PairingGate({ onDone, children }) {
  const { partner } = useCurrentUser();
  const isFocused = useIsScreenFocused();
  if (!partner) return children;
  return isFocused && <PairedCelebration onDone={onDone} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingBottom: spacing.xl },
});
