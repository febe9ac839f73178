import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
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
import { translate } from '../../../i18n';
import { useCurrentUser } from '../../../session';
import { spacing, useAppTheme } from '../../../theme';
import { EntryIcon, formatEntryDuration } from '../../entries';
import { HeartButton } from '../../thankYous';

function EntryDetails({ entry }) {
  const { colors } = useAppTheme();
  const areaName = entry.syncStatus ? '' : translate(`entries:areas.${entry.area}`);
  return (
    <View style={styles.details}>
      <AppText variant="detail" color="secondaryText">
        {`${formatEntryDuration(entry)} · ${areaName}`.trim()}
      </AppText>
      {entry.syncStatus && <SyncStatusLabel record={entry} />}
      {entry.isTitleHidden && (
        <View role="img" aria-label={translate('history:titleHidden')}>
          <EyeOff size={14} color={colors.secondaryText} />
        </View>
      )}
    </View>
  );
}

/** One segment of a day's card. A dozen mount at once, so their parent calls the costly hooks. */
export const EntryRow = memo(function EntryRow({
  entry,
  isFirst,
  isLast,
  getEntryActions,
  getHeartProps,
  onOpenMenu,
}) {
  const user = useCurrentUser();
  const actions = getEntryActions(entry);
  const isOwn = entry.userId === user.id;
  const author = isOwn ? user : user.partner;

  const row = (
    <ListRow
      leading={<EntryIcon entry={entry} />}
      title={entry.title ?? translate('entries:hiddenTitle')}
      subtitle={<EntryDetails entry={entry} />}
      onPress={actions.repeat && (() => onOpenMenu(entry))}
      trailing={
        user.partner && (
          <>
            {!isOwn && <HeartButton {...getHeartProps(entry)} />}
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
});

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.lg },
  firstSegment: { paddingTop: spacing.sm },
  lastSegment: { paddingBottom: spacing.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
});
