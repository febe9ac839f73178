import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../offline';
import { radii, spacing, useAppTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** An inline banner with an optional `action` (Button props). */
export function Notice({ icon: Icon, tone = 'neutral', message, action }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon size={18} color={colors[tone]} />
      <View style={styles.content}>
        <AppText variant="detail" color={tone}>
          {message}
        </AppText>
        {action && <Button variant="surface" size="small" {...action} />}
      </View>
    </View>
  );
}

/** Renders nothing while online. */
export function OfflineNotice({ message }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Notice icon={CloudOff} message={message ?? t('states.offlineNotice')} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  content: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
});
