import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { ScalePressable } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { radii, useAppTheme } from '../../../theme';

const RING_WIDTH = 10;

/** The large round button that starts or stops a recording. */
export function RecordButton({ label, size, onPress, children, ...props }) {
  const { colors } = useAppTheme();
  const { haptics } = useDeviceAdapters();
  const ringColor = { backgroundColor: colors.brandGradientStart };

  function handlePress() {
    haptics.playImpact();
    onPress();
  }

  return (
    <ScalePressable aria-label={label} onPress={handlePress} style={styles.button} {...props}>
      <View style={[styles.outerRing, ringColor]} />
      <View style={[styles.innerRing, ringColor]} />
      <LinearGradient
        colors={[colors.brandGradientStart, colors.brandGradientEnd]}
        start={{ x: 0.15, y: 0 }}
        end={{ x: 0.85, y: 1 }}
        style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
      >
        {children}
      </LinearGradient>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', padding: RING_WIDTH * 2, borderRadius: radii.pill },
  outerRing: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.1 },
  innerRing: { position: 'absolute', inset: RING_WIDTH, borderRadius: radii.pill, opacity: 0.17 },
  circle: { alignItems: 'center', justifyContent: 'center', gap: 2 },
});
