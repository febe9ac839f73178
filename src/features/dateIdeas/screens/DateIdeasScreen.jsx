import Heart from 'lucide-react-native/icons/heart';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Chip,
  EnterTransition,
  IconButton,
  OfflineNotice,
  QueryStateView,
  ScreenLayout,
  ScrollContent,
  SoloPrompt,
} from '../../../components';
import { useCurrentUser } from '../../../session';
import { useLatestIdeas } from '../api';
import { GenerateButton } from '../components/GenerateButton';
import { IdeaCard } from '../components/IdeaCard';
import { IdeaPreferences } from '../components/IdeaPreferences';
import { TableForTwoIllustration } from '../components/TableForTwoIllustration';
import { useIdeaForm } from '../useIdeaForm';

function IdeaList({ ideas, preferences: { budget, city }, onEditPreferences }) {
  const { t } = useTranslation('dateIdeas');
  const summary = [t(`budgets.${budget}`), city.trim()].filter(Boolean).join(' · ');
  return (
    <>
      <Chip
        icon={SlidersHorizontal}
        label={summary}
        aria-label={t('editPreferences', { summary })}
        onPress={onEditPreferences}
        style={styles.preferences}
      />
      {ideas.map((idea) => (
        <EnterTransition key={idea.id}>
          <IdeaCard idea={idea} />
        </EnterTransition>
      ))}
    </>
  );
}

export function DateIdeasScreen({ navigation }) {
  const { t } = useTranslation('dateIdeas');
  const { partner } = useCurrentUser();
  const query = useLatestIdeas();
  const [isEditing, setIsEditing] = useState(false);
  const form = useIdeaForm({ onGenerated: () => setIsEditing(false) });
  const { results: ideas = [], generationsLeft } = query.data ?? {};
  const showsIdeas = ideas.length > 0 && !isEditing && !form.fieldErrors.city;

  if (!partner) {
    return (
      <ScreenLayout title={t('title')} hasGlow>
        <SoloPrompt illustration={<TableForTwoIllustration />} message={t('solo')} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={t('title')}
      hasGlow
      isScrollable={false}
      onBack={isEditing ? () => setIsEditing(false) : undefined}
      action={
        <IconButton
          icon={Heart}
          label={t('savedList.title')}
          onPress={() => navigation.navigate('SavedDateIdeas')}
        />
      }
      footer={
        query.data && (
          <GenerateButton
            form={form}
            label={t(showsIdeas ? 'regenerate' : 'generate')}
            generationsLeft={generationsLeft}
          />
        )
      }
    >
      {/* The key returns to the top for each new generation. */}
      <ScrollContent key={generationsLeft}>
        <QueryStateView query={query}>
          <OfflineNotice message={t('offline')} />
          {showsIdeas ? (
            <IdeaList
              ideas={ideas}
              preferences={form.values}
              onEditPreferences={() => setIsEditing(true)}
            />
          ) : (
            <IdeaPreferences form={form} />
          )}
        </QueryStateView>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  preferences: { alignSelf: 'center' },
});
