import { EnterCodeScreen, PairScreen } from './screens/PairScreens';

export { CodeEntryView } from './components/CodeEntryView';
export { InviteLinkListener } from './components/InviteLinkListener';
export { InviteView } from './components/InviteView';
export { JoinConfirmationView } from './components/JoinConfirmationView';
export { PairingGate } from './components/PairingGate';
export { PartnerJoinListener } from './components/PartnerJoinListener';
export { PendingInviteNotice } from './components/PendingInviteNotice';
export { InviteCodeScreen } from './screens/InviteCodeScreen';
export { usePendingInviteCode } from './usePendingInviteCode';

export const coupleRoutes = [
  { name: 'Pair', component: PairScreen, presentation: 'detail', path: 'pair' },
  { name: 'EnterCode', component: EnterCodeScreen, presentation: 'detail' },
];
