import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText, IconButton } from '../../../components';
import { formatSecondCount } from '../../../i18n/formatters';
import { spacing, useAppTheme } from '../../../theme';
import { useDownloadAnswerAudio } from '../api';
import { useAudioPlayback } from '../useAudioPlayback';

const TRACK_HEIGHT = 24;
// Wider than any phone; the container clips it.
const TRACK_WIDTH = 600;
const TRACK_PATH = `M2 12q6-10 12 0${'t12 0'.repeat(TRACK_WIDTH / 12)}`;

function WavyTrack({ color, style }) {
  return (
    <View style={[styles.trackLayer, style]}>
      <Svg width={TRACK_WIDTH} height={TRACK_HEIGHT}>
        <Path d={TRACK_PATH} stroke={color} strokeWidth={3.5} strokeLinecap="round" fill="none" />
      </Svg>
    </View>
  );
}

function LoadingIcon({ color }) {
  return <ActivityIndicator aria-hidden color={color} />;
}

/** A player for the audio at `loadUri()`. `description` completes the label "Play …". */
export function VoiceNote({ loadUri, description, durationSeconds, isPartner = false }) {
  const { t } = useTranslation('questions');
  const { colors } = useAppTheme();
  const playback = useAudioPlayback(loadUri);
  const totalSeconds = durationSeconds ?? playback.durationSeconds;
  const progress = totalSeconds > 0 ? Math.min(1, playback.positionSeconds / totalSeconds) : 0;
  const color = isPartner ? colors.partnerFill : colors.primary;
  const playbackIcon = playback.isPlaying ? Pause : Play;

  return (
    <View style={styles.note}>
      <IconButton
        variant="filled"
        icon={playback.isLoading ? LoadingIcon : playbackIcon}
        isIconFilled
        color={isPartner ? 'onPartnerFill' : 'onPrimary'}
        label={t(playback.isPlaying ? 'audio.pause' : 'audio.play', { description })}
        onPress={playback.togglePlayback}
        style={{ backgroundColor: color }}
      />
      <View aria-hidden style={styles.track}>
        <WavyTrack color={color} style={styles.unplayedLayer} />
        <WavyTrack color={color} style={{ width: `${progress * 100}%` }} />
      </View>
      {totalSeconds > 0 && (
        <AppText variant="label" color="secondaryText" style={styles.time}>
          {formatSecondCount(playback.positionSeconds || Math.ceil(totalSeconds))}
        </AppText>
      )}
    </View>
  );
}

/** A VoiceNote for a spoken `answer` that is stored on the server. */
export function AnswerVoiceNote({ answer, ...props }) {
  const downloadAnswerAudio = useDownloadAnswerAudio();
  return (
    <VoiceNote
      key={`${answer.id} ${answer.createdAt}`}
      loadUri={() => downloadAnswerAudio(answer)}
      durationSeconds={answer.audioDurationSeconds}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minWidth: 170 },
  track: { flex: 1, height: TRACK_HEIGHT },
  trackLayer: { position: 'absolute', overflow: 'hidden' },
  unplayedLayer: { width: '100%', opacity: 0.35 },
  time: { fontVariant: ['tabular-nums'] },
});
