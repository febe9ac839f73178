import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, IconButton, Sheet } from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { spacing } from '../../../theme';
import { AnswerVoiceNote, VoiceNote } from './VoiceNote';

/** Plays or removes a draft's new `recording`, or else the audio of the edited `ownAnswer`. */
export function DraftAudio({ recording, ownAnswer, onRemove, onRecordAgain }) {
  const { t } = useTranslation('questions');
  const { files } = useDeviceAdapters();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card tone="primary" style={styles.card}>
      <View style={styles.player}>
        {recording ? (
          <VoiceNote
            loadUri={() => files.getFileUri(recording.file)}
            description={t('audio.own')}
          />
        ) : (
          <AnswerVoiceNote answer={ownAnswer} description={t('audio.own')} />
        )}
      </View>
      <IconButton
        variant="plain"
        icon={Trash}
        color="secondaryText"
        label={t('removeAudio.label')}
        onPress={() => setIsConfirming(true)}
      />
      <Sheet
        isOpen={isConfirming}
        title={t('removeAudio.title')}
        onClose={() => setIsConfirming(false)}
      >
        <AppText color="secondaryText">{t('removeAudio.message')}</AppText>
        <Button icon={Mic} label={t('removeAudio.recordAgain')} onPress={onRecordAgain} />
        <Button variant="tonal" label={t('removeAudio.keepText')} onPress={onRemove} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  player: { flex: 1 },
});
