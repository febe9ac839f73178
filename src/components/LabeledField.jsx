import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { ErrorLayoutContext } from './useScrollToFirstError';

/** Puts a `label` (with an optional `accessory` beside it) above and an `error` or `hint` below. */
export function LabeledField({ label, accessory, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <View style={styles.labelRow}>
          <AppText variant="label" color="secondaryText" style={styles.label}>
            {label}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
      <ErrorText message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function ErrorText({ message, align }) {
  const textRef = useRef(null);
  const reportLayout = use(ErrorLayoutContext);

  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText
      ref={textRef}
      onLayout={() => textRef.current && reportLayout(textRef.current)}
      role="alert"
      variant="detailMedium"
      color="error"
      align={align}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
