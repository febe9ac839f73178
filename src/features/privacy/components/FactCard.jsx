import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconTile } from '../../../components';
import { radii, spacing, useAppTheme } from '../../../theme';

/**
 * The `title` and `facts` of the strings at `textKey`, with `name` filled in. `leading` replaces
 * the tile of `icon`.
 */
export function FactCard({ textKey, name, icon, tone, leading }) {
  const { t } = useTranslation('privacy');
  const { colors } = useAppTheme();
  const { title, facts } = t(textKey, { name, returnObjects: true });
  return (
    <Card>
      <View style={styles.header}>
        {leading ?? <IconTile icon={icon} tone={tone} size={36} />}
        <AppText role="heading" variant="bodyStrong" style={styles.text}>
          {title}
        </AppText>
      </View>
      <View role="list" style={styles.facts}>
        {facts.map((fact) => (
          <View key={fact} role="listitem" style={styles.fact}>
            <View style={[styles.bullet, { backgroundColor: colors[tone] }]} />
            <AppText variant="detail" color="secondaryText" style={styles.text}>
              {fact}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  facts: { gap: spacing.sm },
  fact: { flexDirection: 'row', gap: spacing.md },
  bullet: { width: 6, height: 6, marginTop: 7, marginHorizontal: 15, borderRadius: radii.pill },
  text: { flex: 1 },
});
