import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekRange } from '../../../calendar';
import { AppText, Card, ServerImage, UnreadDot } from '../../../components';
import { formatDayRange } from '../../../i18n/formatters';
import { radii, spacing } from '../../../theme';
import { UnfinishedStory } from './UnfinishedStory';

/** The latest story is shown large, and earlier ones as rows. */
export function StoryCard({ story, isLatest, isUnread }) {
  const { t } = useTranslation('stories');
  const navigation = useNavigation();
  const range = formatDayRange(getWeekRange(story.weekKey));

  if (story.status !== 'ready') {
    return (
      <Card>
        <AppText variant="label" color="secondaryText">
          {range}
        </AppText>
        <UnfinishedStory story={story} />
      </Card>
    );
  }
  return (
    <Card
      onPress={() => navigation.navigate('Story', { storyId: story.id })}
      style={[styles.card, !isLatest && styles.row]}
    >
      <ServerImage
        path={`/stories/${story.id}/${isLatest ? 'image' : 'thumbnail'}`}
        label=""
        style={[styles.image, isLatest ? styles.largeImage : styles.thumbnail]}
      />
      <View style={styles.texts}>
        <View style={styles.overline}>
          {isUnread && <UnreadDot />}
          <AppText variant="label" color="secondaryText">
            {[range, t(`visibility.${story.visibility}`), isUnread && t('unread')]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
        <AppText variant="title">{story.title}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  image: { borderRadius: radii.control },
  largeImage: { aspectRatio: 6 / 5 },
  thumbnail: { width: 96, height: 104 },
  texts: { flexShrink: 1, gap: spacing.xs, padding: spacing.sm },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
