import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTimeAgo } from '../../../calendar';
import { AppText, Card, ListRow, SyncStatusLabel } from '../../../components';
import { useCurrentUser } from '../../../session';
import { spacing } from '../../../theme';
import { EntryIcon } from '../../entries';
import { describeThankYou } from '../describeThankYou';
import { HeartBurst } from './HeartBurst';

const ILLUSTRATION_WIDTH_TO_WINDOW_HEIGHT = 0.36;

export function ThankYouDetails({ thankYou }) {
  const { t } = useTranslation('thankYous');
  const { height } = useWindowDimensions();
  const timeAgo = useTimeAgo(thankYou.createdAt);
  const { headline, message, entryTitle } = describeThankYou(thankYou, useCurrentUser());
  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <HeartBurst width={height * ILLUSTRATION_WIDTH_TO_WINDOW_HEIGHT} />
        <AppText role="heading" variant="headline" align="center">
          {headline}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {timeAgo}
        </AppText>
        <SyncStatusLabel record={thankYou} />
      </View>
      {message && (
        <AppText variant="note" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {thankYou.entry && (
        <Card isList>
          <ListRow
            leading={<EntryIcon entry={thankYou.entry} />}
            overline={t('detail.entryLabel')}
            title={entryTitle}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.md,
  },
  heading: { alignItems: 'center', gap: spacing.xs },
  message: { fontSize: 22, lineHeight: 32, paddingHorizontal: spacing.sm },
});
