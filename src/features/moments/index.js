import { AllMomentsScreen } from './screens/AllMomentsScreen';
import { MomentFormScreen } from './screens/MomentFormScreen';

export { MomentsTab } from './screens/MomentsTab';

export const momentRoutes = [
  { name: 'MomentForm', component: MomentFormScreen, presentation: 'form' },
  { name: 'AllMoments', component: AllMomentsScreen, presentation: 'page', parentTab: 'Connect' },
];
