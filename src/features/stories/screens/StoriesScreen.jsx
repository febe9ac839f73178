import Feather from 'lucide-react-native/icons/feather';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { shiftWeekKey, useCalendar } from '../../../calendar';
import { Notice, RecordList, ScreenLayout, SoloPrompt, StateMessage } from '../../../components';
import { useCurrentUser } from '../../../session';
import { useWeekEntries } from '../../entries';
import { useUnreadItems } from '../../unreadItems';
import { useStories } from '../api';
import { StorybookIllustration } from '../components/StorybookIllustration';
import { StoryCard } from '../components/StoryCard';

const MIN_ENTRY_COUNT = 3;

function TooFewEntriesNotice({ weekKey }) {
  const { t } = useTranslation('stories');
  const { query, entries } = useWeekEntries(weekKey);
  if (!query.data || entries.length >= MIN_ENTRY_COUNT) return null;
  return <Notice icon={Feather} message={t('tooFewEntries', { count: MIN_ENTRY_COUNT })} />;
}

export function StoriesScreen({ navigation }) {
  const { t } = useTranslation('stories');
  const { partner } = useCurrentUser();
  const lastWeekKey = shiftWeekKey(useCalendar().currentWeekKey, -1);
  const query = useStories();
  const unreadItems = useUnreadItems();
  const stories = query.data ?? [];
  const isLastWeekMissing = stories.length > 0 && stories[0].weekKey !== lastWeekKey;

  if (!partner) {
    return (
      <ScreenLayout title={t('title')}>
        <SoloPrompt illustration={<StorybookIllustration />} message={t('solo')} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title={t('title')} isScrollable={false}>
      <RecordList
        query={query}
        records={stories}
        header={isLastWeekMissing && <TooFewEntriesNotice weekKey={lastWeekKey} />}
        renderRecord={(story) => (
          <StoryCard
            story={story}
            isLatest={story === stories[0]}
            isUnread={unreadItems.some((item) => item.itemId === story.id)}
          />
        )}
        emptyView={
          <StateMessage
            illustration={<StorybookIllustration />}
            title={t('empty.title')}
            message={t('empty.message', { count: MIN_ENTRY_COUNT })}
            action={{
              label: t('empty.action'),
              icon: Plus,
              onPress: () => navigation.navigate('LogEntry'),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}
