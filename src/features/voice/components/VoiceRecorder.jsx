import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components';
import { formatSecondCount } from '../../../i18n/formatters';
import { spacing, useAppTheme } from '../../../theme';
import { MAX_RECORDING_SECONDS } from '../captureSpeech';
import { useVoiceRecording } from '../useVoiceRecording';
import { RecordButton } from './RecordButton';
import { Waveform } from './Waveform';

/**
 * Screen content that records while it is mounted. It ends with exactly one of:
 * `onRecorded(file)`; `onAbandoned(file)`, when it was unmounted first; or
 * `onUnavailable('denied' | 'failed')`. The receiver of a stored `file` must delete it.
 */
export function VoiceRecorder({ hint, ...callbacks }) {
  const { t } = useTranslation('voice');
  const { colors } = useAppTheme();
  const { isRecording, durationSeconds, levels, stopRecording } = useVoiceRecording(callbacks);

  return (
    <View style={styles.recorder}>
      <View style={styles.section}>
        <AppText role="heading" variant="headline" align="center">
          {t(isRecording ? 'listening' : 'starting')}
        </AppText>
        <AppText color="secondaryText" align="center">
          {hint}
        </AppText>
      </View>
      <View style={styles.section}>
        <Waveform levels={levels} />
        <AppText role="timer" color="secondaryText">
          <AppText variant="bodyStrong" style={styles.duration}>
            {formatSecondCount(durationSeconds)}
          </AppText>
          {` / ${formatSecondCount(MAX_RECORDING_SECONDS)}`}
        </AppText>
      </View>
      <View style={[styles.section, styles.controls]}>
        <RecordButton label={t('stop')} size={100} disabled={!isRecording} onPress={stopRecording}>
          <View style={[styles.stopIcon, { backgroundColor: colors.onBrand }]} />
        </RecordButton>
        <AppText variant="detail" color="secondaryText">
          {t('stopHint')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  recorder: { flexGrow: 1, gap: spacing.sm },
  section: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  controls: { flexGrow: 0.3, justifyContent: 'flex-end' },
  duration: { fontVariant: ['tabular-nums'] },
  stopIcon: { width: 30, height: 30, borderRadius: 9 },
});
