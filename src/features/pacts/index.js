import { EditPactScreen, NewPactScreen } from './screens/PactFormScreens';

export { useCompleteOccurrence, usePactAlerts, useTodayOccurrences } from './api';
export { PactOccurrenceRow } from './components/PactOccurrenceRow';
export { PactUnreadCard } from './components/PactUnreadCard';
export { PactsTab } from './screens/PactsTab';

export const pactRoutes = [
  { name: 'NewPact', component: NewPactScreen, presentation: 'form', path: 'pacts/new' },
  { name: 'EditPact', component: EditPactScreen, presentation: 'form' },
];
