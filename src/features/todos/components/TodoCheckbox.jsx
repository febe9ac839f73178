import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EnterTransition, ScalePressable } from '../../../components';
import { MIN_TOUCH_SIZE, radii, useAppTheme } from '../../../theme';

// The check stays in view this long, and a double tap cannot reach the row that moves up.
const COMPLETION_DELAY_MS = 400;

export function TodoCheckbox({ todo, onToggle }) {
  const { colors } = useAppTheme();
  const [isCompleting, setIsCompleting] = useState(false);
  const isChecked = todo.done || isCompleting;

  function startCompletion() {
    if (isCompleting) return;
    setIsCompleting(true);
    setTimeout(() => {
      setIsCompleting(false);
      onToggle();
    }, COMPLETION_DELAY_MS);
  }

  const circleColors = isChecked
    ? { borderColor: colors.primary, backgroundColor: colors.primary }
    : { borderColor: colors.strongBorder };
  return (
    <ScalePressable
      role="checkbox"
      aria-label={todo.title}
      aria-checked={isChecked}
      onPress={todo.done ? onToggle : startCompletion}
      style={styles.target}
    >
      <View style={[styles.circle, circleColors]}>
        {isChecked && (
          <EnterTransition>
            <Check size={16} strokeWidth={3} color={colors.onPrimary} />
          </EnterTransition>
        )}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    overflow: 'hidden',
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
});
