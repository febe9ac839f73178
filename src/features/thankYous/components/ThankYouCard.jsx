import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { useTimeAgo } from '../../../calendar';
import { AppText, Card, FailedSyncActions, SyncStatusLabel } from '../../../components';
import { useCurrentUser } from '../../../session';
import { spacing, useAppTheme } from '../../../theme';
import { EntryIcon } from '../../entries';
import { describeThankYou } from '../describeThankYou';
import { useThankYouWrites } from '../useThankYouWrites';

/** `onOpenForm` is called once a rejected `thankYou` has become the draft. */
export function ThankYouCard({ thankYou, onOpenForm }) {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const timeAgo = useTimeAgo(thankYou.createdAt);
  const { revertToDraft, discardChanges } = useThankYouWrites();
  const { headline, message, entryTitle } = describeThankYou(thankYou, user);
  const isOwn = thankYou.fromUserId === user.id;
  const authorColor = isOwn ? 'primary' : 'partner';

  function editThankYou() {
    revertToDraft(thankYou);
    onOpenForm();
  }

  return (
    <View style={[styles.container, isOwn ? styles.sent : styles.received]}>
      <Card
        tone={isOwn ? undefined : 'partner'}
        onPress={() => navigation.navigate('ThankYou', { thankYouId: thankYou.id })}
        style={styles.container}
      >
        <View style={styles.row}>
          <Heart size={14} color={colors[authorColor]} fill={colors[authorColor]} />
          <AppText variant="label" color={authorColor} style={styles.rowText}>
            {headline}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {timeAgo}
          </AppText>
        </View>
        {message && <AppText variant="note">{message}</AppText>}
        {thankYou.entry && (
          <View style={styles.row}>
            <EntryIcon entry={thankYou.entry} size={30} />
            <AppText variant="detailMedium" style={styles.rowText}>
              {entryTitle}
            </AppText>
          </View>
        )}
        <SyncStatusLabel record={thankYou} />
      </Card>
      <FailedSyncActions
        record={thankYou}
        onEdit={thankYou.coupleId === user.coupleId && editThankYou}
        onDiscard={() => discardChanges(thankYou)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  sent: { marginLeft: spacing.xl },
  received: { marginRight: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowText: { flex: 1 },
});
