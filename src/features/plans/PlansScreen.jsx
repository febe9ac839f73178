import { useTranslation } from 'react-i18next';
import { TabbedScreenLayout } from '../../components';
import { RequestsTab } from '../helpRequests';
import { PactsTab } from '../pacts';
import { TodosTab } from '../todos';
import { useUnreadDestinations } from '../unreadItems';

const COMPONENTS_BY_TAB = { pacts: PactsTab, todos: TodosTab, requests: RequestsTab };

export function PlansScreen() {
  const { t } = useTranslation('navigation');
  return (
    <TabbedScreenLayout
      title={t('destinations.Plans')}
      componentsByTab={COMPONENTS_BY_TAB}
      unreadTabs={useUnreadDestinations()}
    />
  );
}
