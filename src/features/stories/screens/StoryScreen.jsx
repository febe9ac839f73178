import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekRange } from '../../../calendar';
import { AppText, Badge, QueryStateView, ScreenLayout, ServerImage } from '../../../components';
import { formatDayRange, formatMinuteCount } from '../../../i18n/formatters';
import { radii } from '../../../theme';
import { useMarkSeen } from '../../unreadItems';
import { useStory } from '../api';
import { DeleteStoryButton, SharingButtons } from '../components/StoryActions';
import { UnfinishedStory } from '../components/UnfinishedStory';
import { VisibilityBadge } from '../components/VisibilityBadge';

function StoryContent({ story }) {
  const { t } = useTranslation('stories');
  if (story.status !== 'ready') return <UnfinishedStory story={story} />;
  return (
    <>
      <ServerImage
        path={`/stories/${story.id}/image`}
        label={t('imageLabel')}
        style={styles.image}
      />
      <View style={styles.badges}>
        <VisibilityBadge visibility={story.visibility} />
        <Badge label={t('together', { duration: formatMinuteCount(story.totalMinutes) })} />
        <Badge label={t('entryCount', { count: story.entryCount })} />
      </View>
      <AppText role="heading" variant="headline">
        {story.title}
      </AppText>
      <AppText variant="note" color="secondaryText">
        {story.text}
      </AppText>
    </>
  );
}

export function StoryScreen({ route }) {
  const { t } = useTranslation('stories');
  const { storyId } = route.params;
  const { query, record: story } = useStory(storyId);
  useMarkSeen({ itemId: story?.id });

  return (
    <ScreenLayout
      title={story ? formatDayRange(getWeekRange(story.weekKey)) : t('title')}
      action={story && <DeleteStoryButton story={story} />}
      footer={story?.status === 'ready' && <SharingButtons story={story} />}
    >
      {story ? <StoryContent story={story} /> : <QueryStateView query={query} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 6 / 5, borderRadius: radii.card },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
