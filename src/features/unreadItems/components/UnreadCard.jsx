import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTimeAgo } from '../../../calendar';
import { Card, ListRow } from '../../../components';
import { usePartnerName } from '../../../session';
import { radii, useAppTheme } from '../../../theme';
import { getUnreadItemRoute, UNREAD_KINDS } from '../kinds';

/** Opens an unread `item`. `leading`, `title` and `detail` replace its kind's general wording. */
export function UnreadCard({ item, leading, title, detail }) {
  const { t } = useTranslation('unreadItems');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const partnerName = usePartnerName();
  const timeAgo = useTimeAgo(item.createdAt);
  const { name, params } = getUnreadItemRoute(item);
  const Icon = UNREAD_KINDS[item.kind].icon;

  return (
    <Card tone="partner" isList onPress={() => navigation.navigate(name, params)}>
      <ListRow
        leading={
          leading ?? (
            <View style={[styles.icon, { backgroundColor: colors.surface }]}>
              <Icon size={20} color={colors.partner} />
            </View>
          )
        }
        title={title ?? t(item.kind, { name: partnerName })}
        subtitle={detail ? `${detail} · ${timeAgo}` : timeAgo}
        hasChevron
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: { padding: 10, borderRadius: radii.tile },
});
