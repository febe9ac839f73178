import { ThankYouScreen } from './screens/ThankYouScreen';
import { ThankYousScreen } from './screens/ThankYousScreen';

export { HeartButton } from './components/HeartButton';
export { ThankEntryButton } from './components/ThankEntryButton';
export { ThankYouSheet } from './components/ThankYouSheet';
export { useEntryThanks } from './useEntryThanks';

export const thankYouRoutes = [
  { name: 'ThankYous', component: ThankYousScreen, presentation: 'page', path: 'thank-yous' },
  {
    name: 'ThankYou',
    component: ThankYouScreen,
    presentation: 'detail',
    path: 'thank-yous/:thankYouId',
  },
];
