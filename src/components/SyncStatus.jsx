import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** The pending or failed mark of a queued `record`. It renders nothing once the record is synced. */
export function SyncStatusLabel({ record }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  if (!record.syncStatus) return null;
  const [Icon, color] =
    record.syncStatus === 'failed' ? [CircleAlert, 'error'] : [Clock, 'secondaryText'];
  return (
    <View style={styles.label}>
      <Icon size={14} color={colors[color]} />
      <AppText variant="detail" color={color} style={styles.labelText}>
        {t(`sync.${record.syncStatus}`)}
      </AppText>
    </View>
  );
}

/** The reason, Edit and Discard for a `record` that the server rejected; otherwise nothing. */
export function FailedSyncActions({ record, onEdit, onDiscard }) {
  const { t } = useTranslation();
  if (record.syncStatus !== 'failed') return null;
  return (
    <View style={styles.failure}>
      <AppText variant="detail" color="secondaryText">
        {getErrorMessage({ code: record.syncErrorCode })}
      </AppText>
      <View style={styles.actions}>
        {onEdit && (
          <Button variant="tonal" size="small" label={t('actions.edit')} onPress={onEdit} />
        )}
        <Button
          variant="destructive"
          size="small"
          label={t('actions.discard')}
          onPress={onDiscard}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  labelText: { flexShrink: 1 },
  failure: { gap: spacing.sm, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
