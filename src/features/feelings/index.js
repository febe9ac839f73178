import { ExpressFeelingScreen } from './screens/ExpressFeelingScreen';
import { FeelingScreen } from './screens/FeelingScreen';

export { FeelingUnreadCard } from './components/FeelingUnreadCard';
export { FeelingsTab } from './screens/FeelingsTab';

export const feelingRoutes = [
  {
    name: 'ExpressFeeling',
    component: ExpressFeelingScreen,
    presentation: 'form',
    path: 'express-feeling',
  },
  {
    name: 'Feeling',
    component: FeelingScreen,
    presentation: 'detail',
    path: 'feelings/:feelingId',
  },
];
