import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsScreenFocused, useSnackbar } from '../../components';
import { useDeviceAdapters } from '../../device';
import { getErrorMessage } from '../../i18n/getErrorMessage';

const IDLE_STATUS = { isPlaying: false, positionSeconds: 0, durationSeconds: 0 };

/**
 * Plays the file whose URI `loadUri` resolves to. A native player exists only from the first
 * `togglePlayback` until the audio ends or the screen is left.
 */
export function useAudioPlayback(loadUri) {
  const { audioPlayer } = useDeviceAdapters();
  const isFocused = useIsScreenFocused();
  const showSnackbar = useSnackbar();
  const [uri, setUri] = useState(null);
  const [status, setStatus] = useState(IDLE_STATUS);
  const controls = useRef(null);
  if (uri && !isFocused) setUri(null);

  function showError(code = 'playback_failed') {
    showSnackbar({ message: getErrorMessage({ code }), isError: true });
  }

  const uriRequest = useMutation({
    mutationFn: () => loadUri(),
    onSuccess: (loadedUri) => setUri(loadedUri),
    onError: (error) => showError(error.code),
  });

  const handleStatus = useEffectEvent((nextStatus) => {
    if (nextStatus.hasFailed) showError();
    if (nextStatus.hasFailed || nextStatus.hasEnded) setUri(null);
    else setStatus(nextStatus);
  });

  useEffect(() => {
    if (!uri) return undefined;
    const playbackStart = audioPlayer
      .loadAudio({ uri, onStatus: (nextStatus) => handleStatus(nextStatus) })
      .then((loadedControls) => {
        controls.current = loadedControls;
        loadedControls.playAudio();
      })
      .catch(() => handleStatus({ hasFailed: true }));
    return () => {
      playbackStart.then(() => {
        controls.current?.releaseAudio();
        controls.current = null;
        setStatus(IDLE_STATUS);
      });
    };
  }, [audioPlayer, uri]);

  function togglePlayback() {
    if (status.isPlaying) controls.current.pauseAudio();
    else if (uri) controls.current?.playAudio();
    else if (!uriRequest.isPending) uriRequest.mutate();
  }

  return { ...status, isLoading: uriRequest.isPending, togglePlayback };
}
