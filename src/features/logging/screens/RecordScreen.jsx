import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { IconButton, ScreenLayout } from '../../../components';
import { useCurrentUser } from '../../../session';
import { VoiceRecorder } from '../../voice';
import { usePendingRecordings } from '../recordings';

export function RecordScreen({ navigation }) {
  const { t } = useTranslation('logging');
  const { partner } = useCurrentUser();
  const { addRecording } = usePendingRecordings();

  return (
    <ScreenLayout
      title={t('title')}
      hasGlow
      action={
        <IconButton
          icon={Keyboard}
          label={t('record.typeInstead')}
          onPress={() => navigation.navigate('LogEntry')}
        />
      }
    >
      <VoiceRecorder
        hint={t('record.hint', { name: partner?.displayName ?? t('record.friend') })}
        onRecorded={(file) =>
          navigation.navigate('ReviewRecording', { recordingId: addRecording(file).id })
        }
        onAbandoned={(file) => addRecording(file, { isAbandoned: true })}
        onUnavailable={(reason) => navigation.navigate('LogEntry', { microphoneProblem: reason })}
      />
    </ScreenLayout>
  );
}
