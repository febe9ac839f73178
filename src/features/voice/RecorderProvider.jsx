import { createContext } from 'react';
import { useDeviceAdapters } from '../../device';

export const RecorderContext = createContext(null);

/** Owns the native recorder, which discards a running recording when its component unmounts. */
export function RecorderProvider({ children }) {
  const { useRecorder } = useDeviceAdapters().microphone;
  return <RecorderContext value={useRecorder()}>{children}</RecorderContext>;
}
