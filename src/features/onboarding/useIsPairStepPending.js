import { useAccountValue } from '../../offline';

/** True from Profile setup until the user pairs or skips pairing. */
export function useIsPairStepPending() {
  return useAccountValue('onboarding.isPairStepPending', false);
}
