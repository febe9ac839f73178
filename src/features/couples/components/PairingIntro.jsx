import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, useIsKeyboardVisible } from '../../../components';
import { spacing } from '../../../theme';

const MIN_HEIGHT_FOR_ILLUSTRATION = 640;

/** A centered heading. Its `illustration` is hidden on a short screen and above the keyboard. */
export function PairingIntro({ illustration, title, message, fillsSpace = true }) {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={[styles.intro, fillsSpace && styles.fill]}>
      {height >= MIN_HEIGHT_FOR_ILLUSTRATION && !isKeyboardVisible && illustration}
      <AppText role="heading" variant="headline" align="center" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  fill: { flexGrow: 1 },
  text: { alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
