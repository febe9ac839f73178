import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { LogForm } from '../components/LogForm';

/** The form for a one-tap task, opened by a long press. */
export function LogRepeatScreen({ route }) {
  const [initialLog] = useState(() => ({
    sentence: '',
    drafts: [{ ...route.params.task, id: randomUUID() }],
  }));
  return <LogForm initialLog={initialLog} />;
}
