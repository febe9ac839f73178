import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, SyncStatusLabel } from '../../../components';
import { formatQuote } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { spacing } from '../../../theme';
import { EmotionCharacter } from '../characters/EmotionCharacter';
import { useFeelingHeadline } from '../useFeelingHeadline';
import { FailedFeelingActions } from './FailedFeelingActions';
import { IntensityCaption } from './IntensityCaption';
import { NeedBadge } from './NeedBadge';
import { ReplyBubble } from './ReplyBubble';

function FeelingBadges({ feeling, isUnread }) {
  const { t } = useTranslation('feelings');
  const awaitsReply = feeling.userId !== useCurrentUser().id && !feeling.reply;
  if (!feeling.need && !feeling.isPrivate && !awaitsReply && !isUnread) return null;
  return (
    <View style={styles.badges}>
      {isUnread && <Badge tone="partner" label={t('timeline.new')} />}
      {feeling.isPrivate && <Badge icon={Lock} label={t('private')} />}
      <NeedBadge need={feeling.need} />
      {awaitsReply && (
        <Badge tone="primary" icon={Reply} label={t('timeline.reply')} style={styles.replyBadge} />
      )}
    </View>
  );
}

export function TimelineRow({ feeling, isUnread = false }) {
  const navigation = useNavigation();
  const headline = useFeelingHeadline(feeling);
  return (
    <View style={styles.row}>
      <Card onPress={() => navigation.navigate('Feeling', { feelingId: feeling.id })}>
        <View style={styles.summary}>
          <EmotionCharacter emotion={feeling.emotion} size={52} />
          <View style={styles.summaryTexts}>
            <AppText variant="bodyStrong">{headline}</AppText>
            <IntensityCaption feeling={feeling} segmentWidth={6} />
            <SyncStatusLabel record={feeling} />
          </View>
        </View>
        {Boolean(feeling.note) && (
          <AppText variant="note" numberOfLines={4}>
            {formatQuote(feeling.note)}
          </AppText>
        )}
        <FeelingBadges feeling={feeling} isUnread={isUnread} />
        {feeling.reply && <ReplyBubble feeling={feeling} />}
      </Card>
      {feeling.syncStatus === 'failed' && <FailedFeelingActions feeling={feeling} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summaryTexts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  replyBadge: { marginLeft: 'auto' },
});
