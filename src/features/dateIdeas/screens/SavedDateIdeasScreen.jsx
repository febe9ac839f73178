import { useTranslation } from 'react-i18next';
import { RecordList, ScreenLayout, StateMessage } from '../../../components';
import { useSavedIdeas } from '../api';
import { IdeaCard } from '../components/IdeaCard';
import { TableForTwoIllustration } from '../components/TableForTwoIllustration';

export function SavedDateIdeasScreen({ navigation }) {
  const { t } = useTranslation('dateIdeas');
  const query = useSavedIdeas();
  return (
    <ScreenLayout title={t('savedList.title')} hasGlow isScrollable={false}>
      <RecordList
        query={query}
        records={query.data ?? []}
        renderRecord={(idea) => <IdeaCard key={idea.id} idea={idea} />}
        emptyView={
          <StateMessage
            illustration={<TableForTwoIllustration />}
            title={t('savedList.emptyTitle')}
            message={t('savedList.emptyMessage')}
            action={{
              label: t('savedList.browse'),
              onPress: () => navigation.navigate('DateIdeas'),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}
