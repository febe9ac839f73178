import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  CardSegment,
  FailedSyncActions,
  ListRow,
  SwipeableRow,
  SyncStatusLabel,
} from '../../../components';
import { useCurrentUser } from '../../../session';
import { spacing, useAppTheme } from '../../../theme';
import { EntryIcon, formatEntryDuration } from '../../entries';
import { ThankEntryButton } from '../../thankYous';

function EntryDetails({ entry }) {
  const { t } = useTranslation('history');
  const { colors } = useAppTheme();
  const areaName = entry.syncStatus ? '' : t(`entries:areas.${entry.area}`);
  return (
    <View style={styles.details}>
      <AppText variant="detail" color="secondaryText">
        {`${formatEntryDuration(entry)} · ${areaName}`.trim()}
      </AppText>
      {entry.syncStatus && <SyncStatusLabel record={entry} />}
      {entry.isTitleHidden && (
        <View role="img" aria-label={t('titleHidden')}>
          <EyeOff size={14} color={colors.secondaryText} />
        </View>
      )}
    </View>
  );
}

/** One segment of a day's card. `actions` comes from `useEntryActions`. */
export function EntryRow({ entry, isFirst, isLast, actions, onOpenMenu }) {
  const { t } = useTranslation('history');
  const user = useCurrentUser();
  const isOwn = entry.userId === user.id;
  const author = isOwn ? user : user.partner;

  const row = (
    <ListRow
      leading={<EntryIcon entry={entry} />}
      title={entry.title ?? t('entries:hiddenTitle')}
      subtitle={<EntryDetails entry={entry} />}
      onPress={actions.repeat && onOpenMenu}
      trailing={
        user.partner && (
          <>
            {!isOwn && <ThankEntryButton entry={entry} />}
            <Avatar name={author.displayName} isPartner={!isOwn} />
          </>
        )
      }
    />
  );

  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}
    >
      {actions.repeat ? (
        <SwipeableRow leftAction={actions.repeat} rightAction={actions.remove}>
          {row}
        </SwipeableRow>
      ) : (
        row
      )}
      {actions.discard && (
        <FailedSyncActions
          record={entry}
          onEdit={actions.edit.onPress}
          onDiscard={actions.discard.onPress}
        />
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.lg },
  firstSegment: { paddingTop: spacing.sm },
  lastSegment: { paddingBottom: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
