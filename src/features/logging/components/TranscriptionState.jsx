import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';
import {
  LoadingPlaceholder,
  OfflineIllustration,
  ROUND_STROKE,
  SpotIllustration,
  StateMessage,
} from '../../../components';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { illustrationColors as fills } from '../../../theme';

function MicrophoneIllustration() {
  return (
    <SpotIllustration>
      <Path
        d="M62 74A38 38 0 0 0 138 74M100 112V127M82 128H118"
        {...ROUND_STROKE}
        stroke={fills.violet}
        strokeWidth="7"
      />
      <Rect x="75" y="24" width="50" height="76" rx="25" fill={fills.lavender} />
      <Path d="M90 58v3M110 58v3M95 74h10" {...ROUND_STROKE} stroke={fills.ink} strokeWidth="3" />
    </SpotIllustration>
  );
}

function NotepadIllustration() {
  return (
    <SpotIllustration>
      <Rect x="58" y="26" width="78" height="102" rx="13" fill={fills.violet} />
      <Rect x="64" y="32" width="66" height="90" rx="8" fill={fills.cream} />
      <Path
        d="M77 54v6M87 47v20M97 43v28M107 49v16M117 54v6"
        {...ROUND_STROKE}
        stroke={fills.lavender}
        strokeWidth="5"
      />
      <Path d="M76 88h42M76 102h24" {...ROUND_STROKE} stroke={fills.apricot} strokeWidth="5" />
      <Path d="M122 92L152 58" {...ROUND_STROKE} stroke={fills.yellow} strokeWidth="13" />
      <Path d="M110 105L117 87L127 97Z" fill={fills.coral} />
    </SpotIllustration>
  );
}

const ILLUSTRATIONS_BY_STATUS = { transcribing: NotepadIllustration, waiting: OfflineIllustration };

/** What is shown for a recording that has no tasks to review. See `useTranscription`. */
export function TranscriptionState({ status, error }) {
  const { t } = useTranslation('logging');
  const Illustration = ILLUSTRATIONS_BY_STATUS[status] ?? MicrophoneIllustration;
  return (
    <>
      <StateMessage
        illustration={<Illustration />}
        title={t(`transcription.${status}.title`)}
        message={error ? getErrorMessage(error) : t(`transcription.${status}.message`)}
      />
      {status === 'transcribing' && <LoadingPlaceholder rowCount={1} />}
    </>
  );
}
