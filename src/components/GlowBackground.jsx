import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { useAppTheme } from '../theme';

function Glow({ color, ...ellipse }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0" stopColor={color} />
          <Stop offset="1" stopColor={color} stopOpacity="0" />
        </RadialGradient>
      </Defs>
      <Ellipse {...ellipse} fill={`url(#${gradientId})`} />
    </>
  );
}

/** Violet and peach light behind a screen, or one centered glow when `color` is given. */
export const GlowBackground = memo(function GlowBackground({ color }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.background}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {color ? (
          <Glow color={color} cx="50" cy="26" rx="95" ry="44" />
        ) : (
          <>
            <Glow color={colors.primaryGlow} cx="8" cy="22" rx="85" ry="42" />
            <Glow color={colors.partnerGlow} cx="98" cy="28" rx="62" ry="32" />
          </>
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
