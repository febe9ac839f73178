import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { IconButton } from '../../../components';
import { motion } from '../../../theme';
import { useThankedEntries } from '../api';
import { useThankYouWrites } from '../useThankYouWrites';

const PEAK_SCALE = 1.5;
const DOUBLE_TAP_INTERVAL_MS = 600;

/** Sends a thank-you for the partner's `entry`. Once sent, the heart is filled and opens it. */
export function ThankEntryButton({ entry }) {
  const { t } = useTranslation('thankYous');
  const navigation = useNavigation();
  const { sendThankYou } = useThankYouWrites();
  const thankYou = useThankedEntries(entry.weekKey).find(({ entryId }) => entryId === entry.id);
  const sentAt = useRef(0);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function thankForEntry() {
    sentAt.current = Date.now();
    sendThankYou({ entry });
    scale.set(
      withSequence(
        withTiming(PEAK_SCALE, { duration: motion.pressDurationMs }),
        withSpring(1, motion.softSpring),
      ),
    );
  }

  function openThankYou() {
    const isDoubleTap = Date.now() - sentAt.current < DOUBLE_TAP_INTERVAL_MS;
    if (!isDoubleTap) navigation.navigate('ThankYou', { thankYouId: thankYou.id });
  }

  const title = entry.title ?? t('entries:hiddenTitle');
  return (
    <Animated.View style={scaleStyle}>
      <IconButton
        variant="plain"
        icon={Heart}
        color="presence"
        isIconFilled={Boolean(thankYou)}
        label={t(thankYou ? 'heart.open' : 'heart.send', { title })}
        onPress={thankYou ? openThankYou : thankForEntry}
      />
    </Animated.View>
  );
}
