import { useTranslation } from 'react-i18next';
import { TabbedScreenLayout } from '../../components';
import { FeelingsTab } from '../feelings';
import { GratitudeTab } from '../gratitude';
import { MomentsTab } from '../moments';
import { QuestionsTab } from '../questions';
import { SurpriseCardsTab } from '../surpriseCards';
import { useUnreadDestinations } from '../unreadItems';

const COMPONENTS_BY_TAB = {
  feelings: FeelingsTab,
  gratitude: GratitudeTab,
  moments: MomentsTab,
  questions: QuestionsTab,
  cards: SurpriseCardsTab,
};

export function ConnectScreen() {
  const { t } = useTranslation('navigation');
  return (
    <TabbedScreenLayout
      title={t('destinations.Connect')}
      hasGlow
      componentsByTab={COMPONENTS_BY_TAB}
      unreadTabs={useUnreadDestinations()}
    />
  );
}
