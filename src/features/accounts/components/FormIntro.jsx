import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, IconTile, useIsKeyboardVisible } from '../../../components';
import { spacing } from '../../../theme';

const MIN_HEIGHT_FOR_ICON = 700;

/** A form's heading. Its `icon` is hidden on a short screen and while the keyboard is open. */
export function FormIntro({ icon, tone, title, message }) {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.intro}>
      {icon && !isKeyboardVisible && height >= MIN_HEIGHT_FOR_ICON && (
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
