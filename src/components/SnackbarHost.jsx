import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { EnterTransition } from './EnterTransition';
import { ScalePressable } from './ScalePressable';
import { SnackbarContext } from './SnackbarContext';
import { useBottomInset } from './useBottomInset';

function SnackbarAction({ label, onPress }) {
  const { dismissSnackbar } = use(SnackbarContext);
  function runAction() {
    dismissSnackbar();
    onPress();
  }
  return (
    <ScalePressable onPress={runAction} style={styles.action}>
      <AppText variant="bodyStrong" color="inversePrimary" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

/** Draws the current snackbar above the floating bar, or above a screen's footer button. */
export function SnackbarHost() {
  const { t } = useTranslation();
  const { colors, shadows } = useAppTheme();
  const { store, dismissSnackbar } = use(SnackbarContext);
  const { snackbar, footerHeight } = useStore(store);
  const marginBottom = Math.max(
    useBottomInset({ hasFloatingBar: true }),
    footerHeight + spacing.xs,
  );
  const Icon = snackbar?.isError ? CircleAlert : CircleCheck;

  useEffect(() => dismissSnackbar, [dismissSnackbar]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.host}>
      {snackbar && (
        <EnterTransition
          role="status"
          style={[
            styles.snackbar,
            { marginBottom, backgroundColor: colors.inverseSurface, boxShadow: shadows.floating },
          ]}
        >
          <Icon size={20} color={snackbar.isError ? colors.inverseText : colors.inverseCare} />
          <AppText variant="detailMedium" color="inverseText" numberOfLines={4} style={styles.text}>
            {snackbar.message}
          </AppText>
          {snackbar.action && <SnackbarAction {...snackbar.action} />}
          {snackbar.onUndo && (
            <SnackbarAction label={t('actions.undo')} onPress={snackbar.onUndo} />
          )}
        </EnterTransition>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    marginHorizontal: spacing.gutter,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
  },
  text: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.sm },
});
