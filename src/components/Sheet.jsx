import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { FullScreenModal } from './FullScreenModal';
import { IconButton } from './IconButton';
import { useIsScreenFocused } from './ScreenContext';
import { useBottomInset } from './useBottomInset';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

const CLOSED_OFFSET = 320;
const CLOSE_DRAG_DISTANCE = 90;

function SheetPanel({ isOpen, title, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const paddingBottom = useBottomInset();
  const scrollViewRef = useRef(null);
  const handleLayout = useScrollToFocusedInput(scrollViewRef);
  const offset = useSharedValue(CLOSED_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : CLOSED_OFFSET, { duration: motion.enterDurationMs }));
  }, [offset, isOpen]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > CLOSE_DRAG_DISTANCE ? onClose() : offset.set(withTiming(0)),
    );

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[
        styles.panel,
        { backgroundColor: colors.background, boxShadow: `0 0 0 1px ${colors.border}` },
        offsetStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <View style={styles.header}>
            <AppText role="heading" variant="title" numberOfLines={3} style={styles.fill}>
              {title}
            </AppText>
            <IconButton variant="plain" icon={X} label={t('actions.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        ref={scrollViewRef}
        onLayout={handleLayout}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </Animated.View>
  );
}

/**
 * A bottom sheet. Its children are mounted only while it is open. Keep the state of a text input
 * inside a child component: updates from outside reach a portal late and move the cursor.
 */
export function Sheet(props) {
  const { t } = useTranslation();
  const isFocused = useIsScreenFocused();
  const insets = useSafeAreaInsets();
  const [wasOpened, setWasOpened] = useState(false);
  if (props.isOpen && !wasOpened) setWasOpened(true);
  if (!wasOpened) return null;
  return (
    <FullScreenModal
      visible={props.isOpen && isFocused}
      onDismiss={props.onClose}
      overlayAccessibilityLabel={t('actions.dismissSheet')}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={props.onClose}
          style={[styles.fill, { minHeight: insets.top + spacing.md }]}
        />
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.md,
    borderRadius: radii.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
});
