import { StyleSheet, View } from 'react-native';
import { AppText, IconTile, useIsKeyboardVisible } from '../../../components';
import { spacing } from '../../../theme';

/** A form's heading. Its `icon` gives way to the keyboard, so that the fields stay visible. */
export function FormIntro({ icon, tone, title, message }) {
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <View style={styles.intro}>
      {icon && !isKeyboardVisible && <IconTile icon={icon} tone={tone} size={56} />}
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingBottom: spacing.sm },
  title: { marginTop: spacing.xs },
});
