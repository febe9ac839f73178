import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { SpotIllustration } from '../../../components';
import { illustrationColors as fills, radii, useAppTheme } from '../../../theme';

const CANVAS_SIZE = 60;
const ROCKING_SPRING = { damping: 5, stiffness: 60, mass: 1 };
const TILT_DEGREES_BY_SPLIT_KIND = {
  ownMuchMore: -13,
  ownMore: -8,
  partnerMore: 8,
  partnerMuchMore: 13,
};

function BoatShapes() {
  return (
    <>
      <Path d="M28.5 9Q15 19 13 36H28.5Z" fill={fills.violet} />
      <Path d="M31.5 9Q45 19 47 36H31.5Z" fill={fills.peach} />
      <Path d="M11 39H49Q47 50 38 50H22Q13 50 11 39Z" fill={fills.lavender} />
    </>
  );
}

/** A boat with a sail for each partner. It leans toward the one who carries more. */
export function TiltingSailboat({ splitKind }) {
  const { colors } = useAppTheme();
  const angle = `${TILT_DEGREES_BY_SPLIT_KIND[splitKind] ?? 0}deg`;
  const tiltStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withSpring(angle, ROCKING_SPRING) }],
  }));
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.surfaceVariant }]}>
      <Animated.View style={tiltStyle}>
        <Svg width={CANVAS_SIZE} height={CANVAS_SIZE}>
          <BoatShapes />
        </Svg>
      </Animated.View>
      <Svg width={CANVAS_SIZE} height={CANVAS_SIZE} style={styles.water}>
        {splitKind === 'even' && <Circle cx="47" cy="16" r="4" fill={fills.yellow} />}
        <Path d="M0 47q7.5-4 15 0t15 0t15 0t15 0V60H0Z" fill={fills.sky} />
      </Svg>
    </View>
  );
}

export function SailboatIllustration() {
  return (
    <SpotIllustration>
      <Circle cx="142" cy="46" r="13" fill={fills.yellow} />
      <G transform="translate(37 10) scale(2.1)">
        <BoatShapes />
      </G>
      <Path
        d="M89 100q3-3 6 0M105 100q3-3 6 0M96 105q4 4 8 0"
        stroke={fills.ink}
        strokeWidth="2.5"
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M52 117q8-6 16 0t16 0t16 0t16 0t16 0t16 0M76 130q8-6 16 0t16 0t16 0"
        stroke={fills.sky}
        strokeWidth="6"
        strokeLinecap="round"
        fill="none"
      />
    </SpotIllustration>
  );
}

const styles = StyleSheet.create({
  badge: { width: CANVAS_SIZE, height: CANVAS_SIZE, borderRadius: radii.pill, overflow: 'hidden' },
  water: { position: 'absolute' },
});
