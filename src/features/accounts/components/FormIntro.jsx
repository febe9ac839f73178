import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, useIsKeyboardVisible, useIsShortScreen } from '../../../components';
import { spacing } from '../../../theme';

/** A form's heading. Its `icon` is hidden on a short screen and while the keyboard is open. */
export function FormIntro({ icon, tone, title, message }) {
  const isShortScreen = useIsShortScreen();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.intro}>
      {icon && !isKeyboardVisible && !isShortScreen && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={64} />
        </View>
      )}
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingBottom: spacing.sm },
  icon: { marginTop: spacing.xl, marginBottom: spacing.xs },
  title: { marginTop: spacing.xs },
});
