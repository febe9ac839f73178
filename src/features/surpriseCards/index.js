import { SurpriseCardFormScreen } from './screens/SurpriseCardFormScreen';
import { SurpriseCardScreen } from './screens/SurpriseCardScreen';

export { SurpriseCardsTab } from './screens/SurpriseCardsTab';

export const surpriseCardRoutes = [
  {
    name: 'SurpriseCardForm',
    component: SurpriseCardFormScreen,
    presentation: 'form',
    path: 'cards/new',
  },
  {
    name: 'SurpriseCard',
    component: SurpriseCardScreen,
    presentation: 'detail',
    path: 'cards/:cardId',
  },
];
