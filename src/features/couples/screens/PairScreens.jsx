import { CodeEntryView } from '../components/CodeEntryView';
import { InviteView } from '../components/InviteView';
import { PairingGate } from '../components/PairingGate';

export function PairScreen({ navigation }) {
  return (
    <PairingGate onDone={() => navigation.navigate('Home')}>
      <InviteView onEnterCode={() => navigation.navigate('EnterCode')} />
    </PairingGate>
  );
}

export function EnterCodeScreen({ navigation }) {
  return (
    <PairingGate onDone={() => navigation.navigate('Home')}>
      <CodeEntryView />
    </PairingGate>
  );
}
