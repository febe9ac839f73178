import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SyncStatusLabel } from '../../../components';
import { useIsOnline, useUploadProgress } from '../../../offline';
import { radii, spacing, useAppTheme } from '../../../theme';

/** The upload progress of a moment's photo, or else its pending or failed mark. */
export function MomentSyncStatus({ moment }) {
  const { t } = useTranslation('moments');
  const { colors } = useAppTheme();
  const percentage = Math.round((useUploadProgress(moment.id) ?? 0) * 100);
  const isUploading = useIsOnline() && moment.attachment && moment.syncStatus === 'pending';
  if (!isUploading) return <SyncStatusLabel record={moment} />;
  return (
    <View
      role="progressbar"
      aria-label={t('photo.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      accessible
      style={styles.progress}
    >
      <AppText variant="caption" color="secondaryText">
        {t('photo.uploading')}
      </AppText>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  bar: { height: 6, borderRadius: radii.pill },
});
