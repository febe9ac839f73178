import { useState } from 'react';
import { InviteCodeForm } from '../components/InviteCodeForm';
import { usePendingInviteCode } from '../usePendingInviteCode';

/** Keeps a signed-out user's code, and returns to Welcome for the choice of a sign-in method. */
export function InviteCodeScreen({ navigation }) {
  const [text, setText] = useState('');
  const [, setPendingCode] = usePendingInviteCode();

  function storeCode(code) {
    setPendingCode(code);
    navigation.goBack();
  }

  return <InviteCodeForm text={text} onChange={setText} onSubmit={storeCode} />;
}
