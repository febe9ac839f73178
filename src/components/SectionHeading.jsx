import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

export function SectionHeading({ children }) {
  return (
    <AppText role="heading" variant="title" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});
