import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components';
import { spacing } from '../../../theme';

const MIN_HEIGHT_FOR_LARGE_ILLUSTRATION = 700;

export function PageIntro({ illustration: Illustration, title, message }) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.intro}>
      <Illustration width={height >= MIN_HEIGHT_FOR_LARGE_ILLUSTRATION ? 168 : 112} />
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
