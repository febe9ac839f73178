import Heart from 'lucide-react-native/icons/heart';
import { useEffect, useState } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { IconButton } from '../../../components';
import { motion } from '../../../theme';

const PEAK_SCALE = 1.5;
const PULSE_DURATION_MS = 600;

function PulsingHeart(iconProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(
      withSequence(
        withTiming(PEAK_SCALE, { duration: motion.pressDurationMs }),
        withSpring(1, motion.softSpring),
      ),
    );
  }, [scale]);
  return (
    <Animated.View style={scaleStyle}>
      <Heart {...iconProps} />
    </Animated.View>
  );
}

/** An empty heart pulses when pressed, and meanwhile ignores the second tap of a double tap. */
export function HeartButton({ isFilled, label, onPress }) {
  const [isPulsing, setIsPulsing] = useState(false);

  function handlePress() {
    if (isFilled && isPulsing) return;
    if (!isFilled) {
      setIsPulsing(true);
      setTimeout(setIsPulsing, PULSE_DURATION_MS, false);
    }
    onPress();
  }

  return (
    <IconButton
      variant="plain"
      icon={isPulsing ? PulsingHeart : Heart}
      color="presence"
      isIconFilled={isFilled}
      label={label}
      onPress={handlePress}
    />
  );
}
