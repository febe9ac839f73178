import { BalanceScreen } from './screens/BalanceScreen';

export { BalanceChip } from './components/BalanceChip';
export { BalanceChipSetting } from './components/BalanceChipSetting';

export const balanceRoutes = [
  { name: 'Balance', component: BalanceScreen, presentation: 'tab', path: 'balance' },
];
