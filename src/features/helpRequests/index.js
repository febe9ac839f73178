import { HelpRequestFormScreen } from './screens/HelpRequestFormScreen';

export { useAcceptedRequests } from './api';
export { AcceptedRequestRow } from './components/AcceptedRequestRow';
export { HelpSection } from './components/HelpSection';
export { RequestsTab } from './screens/RequestsTab';
export { RequestUnreadCard } from './components/RequestUnreadCard';

export const helpRequestRoutes = [
  { name: 'HelpRequestForm', component: HelpRequestFormScreen, presentation: 'form' },
];
