import { useCurrentUser } from '../../session';
import { usePendingInviteCode } from '../couples';
import { CodeStepScreen, JoinStepScreen, PairStepScreen } from './screens/PairingSteps';
import { ProfileSetupScreen } from './screens/ProfileSetupScreen';
import { useIsPairStepPending } from './useIsPairStepPending';

const PROFILE_ROUTES = [
  { name: 'ProfileSetup', component: ProfileSetupScreen, presentation: 'root' },
];
const JOIN_ROUTES = [{ name: 'JoinStep', component: JoinStepScreen, presentation: 'root' }];
const PAIR_ROUTES = [
  { name: 'PairStep', component: PairStepScreen, presentation: 'root' },
  { name: 'CodeStep', component: CodeStepScreen, presentation: 'detail' },
];

/** Returns the routes that replace the app during onboarding, or null when it is complete. */
export function useOnboardingRoutes() {
  const { displayName } = useCurrentUser();
  const [pendingCode] = usePendingInviteCode();
  const [isPairStepPending] = useIsPairStepPending();

  if (!displayName) return PROFILE_ROUTES;
  if (pendingCode) return JOIN_ROUTES;
  return isPairStepPending ? PAIR_ROUTES : null;
}
