import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../../calendar';
import { Button, Card, IconTile, ListRow } from '../../../components';
import { formatDayAndTime } from '../../../i18n/formatters';
import { parseTodoRequest } from '../../entries';
import { EMPTY_LOG, validateDrafts } from '../drafts';
import { usePendingRecordings, useTranscription } from '../recordings';
import { useDraftTasks } from '../useDraftTasks';

function PendingRecordingRow({ recording }) {
  const { t } = useTranslation('logging');
  const navigation = useNavigation();
  const { removeRecording } = usePendingRecordings();
  const { status } = useTranscription(recording);
  const { sentence, drafts } = recording.log ?? EMPTY_LOG;
  const { saveTasks } = useDraftTasks(drafts, recording);
  const isReady = status === 'ready';
  const canConfirm = isReady && !validateDrafts(drafts) && !parseTodoRequest(sentence);
  const time = formatDayAndTime(recording.capturedAt, useCurrentMinute());

  function confirmRecording() {
    saveTasks();
    removeRecording(recording);
  }

  return (
    <ListRow
      leading={<IconTile icon={AudioLines} />}
      title={isReady ? drafts.map((draft) => draft.title).join(', ') : t('pending.title', { time })}
      subtitle={t(`pending.${status}`, { time })}
      hasChevron={!canConfirm}
      onPress={() => navigation.navigate('ReviewRecording', { recordingId: recording.id })}
      trailing={
        canConfirm && (
          <Button size="small" label={t('pending.confirm')} onPress={confirmRecording} />
        )
      }
    />
  );
}

/** Recordings that were made offline or left before saving. */
export function PendingRecordings() {
  const { recordings } = usePendingRecordings();
  if (recordings.length === 0) return null;
  return (
    <Card isList>
      {recordings.map((recording) => (
        <PendingRecordingRow key={recording.id} recording={recording} />
      ))}
    </Card>
  );
}
