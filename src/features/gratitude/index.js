import { GratitudeFormScreen } from './screens/GratitudeFormScreen';

export { GratitudeTab } from './screens/GratitudeTab';

export const gratitudeRoutes = [
  { name: 'GratitudeForm', component: GratitudeFormScreen, presentation: 'form' },
];
