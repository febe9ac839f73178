import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconTile, ListRow } from '../../../components';
import { spacing } from '../../../theme';

export function SettingsGroup({ title, children }) {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="label" color="secondaryText" style={styles.title}>
        {title}
      </AppText>
      <Card isList>{children}</Card>
    </View>
  );
}

export function SettingsRow({ icon, tone, ...rowProps }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron={Boolean(rowProps.onPress)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
});
