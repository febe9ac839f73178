import { HistoryScreen } from './screens/HistoryScreen';

export const historyRoutes = [
  {
    name: 'History',
    component: HistoryScreen,
    presentation: 'page',
    isPreloaded: true,
    parentTab: 'Balance',
    path: 'history',
  },
];
