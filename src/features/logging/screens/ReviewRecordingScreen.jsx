import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, IconButton, ScreenLayout } from '../../../components';
import { LogForm } from '../components/LogForm';
import { TranscriptionState } from '../components/TranscriptionState';
import { usePendingRecordings, useTranscription } from '../recordings';

function DiscardButton({ onDiscard }) {
  const { t } = useTranslation('logging');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon={Trash} label={t('discard.label')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('common:actions.discard')}
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function RecordingReview({ navigation, recording }) {
  const { t } = useTranslation('logging');
  const { updateRecording, removeRecording } = usePendingRecordings();
  const { status, error } = useTranscription(recording);

  function discardAndNavigate(routeName) {
    navigation.navigate(routeName);
    removeRecording(recording);
  }

  const discardButton = <DiscardButton onDiscard={() => discardAndNavigate('Home')} />;
  if (status === 'ready') {
    return (
      <LogForm
        initialLog={recording.log}
        recording={recording}
        action={discardButton}
        onChange={(log) => updateRecording(recording, { log })}
        onSaved={() => removeRecording(recording)}
      />
    );
  }

  const retryButtons = (
    <>
      <Button
        icon={Mic}
        label={t('common:actions.retry')}
        onPress={() => discardAndNavigate('Record')}
      />
      <Button
        variant="tonal"
        icon={Keyboard}
        label={t('record.typeInstead')}
        onPress={() => discardAndNavigate('LogEntry')}
      />
    </>
  );
  const footersByStatus = {
    waiting: <Button label={t('common:actions.done')} onPress={navigation.goBack} />,
    silent: retryButtons,
    failed: retryButtons,
  };
  const isSilent = status === 'silent';
  return (
    <ScreenLayout
      title={t('title')}
      hasGlow
      action={!isSilent && discardButton}
      onBack={isSilent ? () => discardAndNavigate('Home') : undefined}
      footer={footersByStatus[status]}
    >
      <TranscriptionState status={status} error={error} />
    </ScreenLayout>
  );
}

export function ReviewRecordingScreen({ navigation, route }) {
  const { recordings } = usePendingRecordings();
  const recording = recordings.find(({ id }) => id === route.params.recordingId);
  return recording ? <RecordingReview navigation={navigation} recording={recording} /> : null;
}
