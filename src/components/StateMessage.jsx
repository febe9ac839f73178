import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** An empty, error or solo state: a picture, a sentence and one `action` (Button props). */
export function StateMessage({ illustration, title, message, action, children }) {
  return (
    <View style={styles.container}>
      {illustration}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="secondaryText" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
