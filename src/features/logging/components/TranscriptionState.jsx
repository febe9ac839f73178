import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';
import {
  AppText,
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

/** What is shown for a recording that has no tasks to review. See `useTranscription`. */
export function TranscriptionState({ status, error }) {
  const { t } = useTranslation('logging');
  if (status === 'transcribing') {
    return (
      <>
        <AppText role="heading" variant="headline">
          {t('transcription.transcribing')}
        </AppText>
        <LoadingPlaceholder rowCount={2} />
      </>
    );
  }
  return (
    <StateMessage
      illustration={status === 'waiting' ? <OfflineIllustration /> : <MicrophoneIllustration />}
      title={t(`transcription.${status}.title`)}
      message={error ? getErrorMessage(error) : t(`transcription.${status}.message`)}
    />
  );
}
