import { StyleSheet, View } from 'react-native';
import { AppText, useIsShortScreen } from '../../../components';
import { spacing } from '../../../theme';

export function PageIntro({ illustration: Illustration, title, message }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.intro}>
      <Illustration width={isShortScreen ? 112 : 168} />
      <AppText role="heading" variant="headline" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  message: { maxWidth: 320 },
});
