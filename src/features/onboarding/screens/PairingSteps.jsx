import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useCurrentUser } from '../../../session';
import {
  CodeEntryView,
  InviteView,
  JoinConfirmationView,
  PairingGate,
  usePendingInviteCode,
} from '../../couples';
import { useIsPairStepPending } from '../useIsPairStepPending';

function useFinishOnboarding() {
  const [, setIsPairStepPending] = useIsPairStepPending();
  const [, setPendingCode] = usePendingInviteCode();
  return () => {
    setIsPairStepPending(false);
    setPendingCode(undefined);
  };
}

export function PairStepScreen({ navigation }) {
  const { t } = useTranslation('onboarding');
  const finishOnboarding = useFinishOnboarding();
  const skipLabel = t(useCurrentUser().couple ? 'startSolo' : 'skip');
  return (
    <PairingGate onDone={finishOnboarding}>
      <InviteView
        action={
          <Button variant="text" size="medium" label={skipLabel} onPress={finishOnboarding} />
        }
        onEnterCode={() => navigation.navigate('CodeStep')}
      />
    </PairingGate>
  );
}

export function CodeStepScreen() {
  return (
    <PairingGate onDone={useFinishOnboarding()}>
      <CodeEntryView />
    </PairingGate>
  );
}

export function JoinStepScreen() {
  const [code, setPendingCode] = usePendingInviteCode();
  const finishOnboarding = useFinishOnboarding();
  const [wasAlreadyPaired] = useState(Boolean(useCurrentUser().partner));
  const confirmation = (
    <JoinConfirmationView code={code} onDismiss={() => setPendingCode(undefined)} />
  );

  if (wasAlreadyPaired) return confirmation;
  return <PairingGate onDone={finishOnboarding}>{confirmation}</PairingGate>;
}
