import { HistoryScreen } from './screens/HistoryScreen';

export const historyRoutes = [
  {
    name: 'History',
    component: HistoryScreen,
    presentation: 'page',
    parentTab: 'Balance',
    path: 'history',
  },
];
