import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDeviceAdapters } from '../../device';
import { useCurrentUser } from '../../session';
import { captureSpeech } from './captureSpeech';
import { RecorderContext } from './RecorderProvider';

const LEVEL_COUNT = 31;

const INITIAL_PROGRESS = {
  isRecording: false,
  durationSeconds: 0,
  levels: Array(LEVEL_COUNT).fill(0),
};

/** Records from mount until `stopRecording` or unmount. See VoiceRecorder for the callbacks. */
export function useVoiceRecording({ onRecorded, onAbandoned, onUnavailable }) {
  const recorder = use(RecorderContext);
  const { microphone, files, system } = useDeviceAdapters();
  const userId = useCurrentUser().id;
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const stopController = useRef(null);

  function handleStatus({ durationSeconds, level }) {
    setProgress(({ levels }) => ({
      isRecording: true,
      durationSeconds,
      levels: [...levels.slice(1), level],
    }));
  }

  const recordAudio = useEffectEvent(async ({ stopSignal, unmountSignal }) => {
    const reportUnavailable = (reason) => !unmountSignal.aborted && onUnavailable(reason);
    try {
      if (!(await microphone.requestPermission())) return reportUnavailable('denied');
      if (unmountSignal.aborted) return undefined;
      const audio = await captureSpeech({ recorder, stopSignal, onStatus: handleStatus });
      const file = await files.storeFile({ ...audio, userId });
      return unmountSignal.aborted ? onAbandoned(file) : onRecorded(file);
    } catch {
      return reportUnavailable('failed');
    }
  });

  useEffect(() => {
    const [stop, unmount] = [new AbortController(), new AbortController()];
    stopController.current = stop;
    recordAudio({ stopSignal: stop.signal, unmountSignal: unmount.signal });
    return () => {
      unmount.abort();
      stop.abort();
    };
  }, []);

  useEffect(() => system.keepScreenAwake(), [system]);

  return { ...progress, stopRecording: () => stopController.current.abort() };
}
