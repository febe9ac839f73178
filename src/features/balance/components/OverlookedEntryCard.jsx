import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, ListRow } from '../../../components';
import { useCurrentUser } from '../../../session';
import { useAppTheme } from '../../../theme';
import { EntryIcon } from '../../entries';
import { ThankEntryButton } from '../../thankYous';
import { findOverlookedEntry } from '../findOverlookedEntry';

export function OverlookedEntryCard({ entries }) {
  const { t } = useTranslation('balance');
  const { colors } = useAppTheme();
  const { partner } = useCurrentUser();
  const entry = findOverlookedEntry(entries, partner.id);
  if (!entry) return null;

  return (
    <Card isList>
      <ListRow
        leading={
          <View>
            <EntryIcon entry={entry} />
            <Avatar
              name={partner.displayName}
              isPartner
              size={22}
              style={[styles.avatar, { borderColor: colors.surface }]}
            />
          </View>
        }
        overline={t('overlooked')}
        title={entry.title}
        trailing={<ThankEntryButton key={entry.id} entry={entry} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: { position: 'absolute', right: -6, bottom: -6, borderWidth: 2 },
});
