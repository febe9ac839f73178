import { PlansScreen } from './PlansScreen';

export const planRoutes = [
  { name: 'Plans', component: PlansScreen, presentation: 'tab', path: 'plans/:tab?' },
];
