import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { questionsAnswerUpdateBodyTextMax } from '../../../api/generated/schemas';
import { AppText, TextField } from '../../../components';
import { spacing, useAppTheme } from '../../../theme';
import { RecordButton } from '../../voice';
import { hasAudio } from '../answerDraft';
import { useOpenQuestion } from '../api';
import { useAnswerDraft } from '../useAnswerDraft';
import { DraftAudio } from './DraftAudio';

function SpeakPrompt({ onPress }) {
  const { t } = useTranslation('questions');
  const { colors } = useAppTheme();
  return (
    <View style={styles.speakPrompt}>
      <RecordButton label={t('speak')} size={72} onPress={onPress}>
        <Mic size={30} color={colors.onBrand} />
      </RecordButton>
      <AppText variant="detail" color="secondaryText" align="center">
        {t('form.speakHint')}
      </AppText>
    </View>
  );
}

/** The draft's audio and text. `transcriptionStatus` comes from `useDraftTranscription`. */
export function AnswerFields({ question, transcriptionStatus, isSending, error }) {
  const { t } = useTranslation('questions');
  const openQuestion = useOpenQuestion();
  const { draft, updateDraft, removeAudio } = useAnswerDraft(question);
  const isSpoken = hasAudio(draft);
  const transcriptStatus = transcriptionStatus ?? (draft.text ? 'ready' : 'empty');

  function restartRecording() {
    removeAudio();
    updateDraft({ text: '' });
    openQuestion(question, 'RecordAnswer');
  }

  return (
    <>
      {isSpoken && (
        <DraftAudio
          recording={draft.recording}
          ownAnswer={question.ownAnswer}
          onRemove={removeAudio}
          onRecordAgain={restartRecording}
        />
      )}
      <TextField
        label={t(isSpoken ? 'form.transcriptLabel' : 'form.textLabel')}
        placeholder={isSpoken ? undefined : t('form.placeholder')}
        hint={isSpoken ? t(`transcript.${transcriptStatus}`) : undefined}
        textVariant="note"
        multiline
        readOnly={isSending}
        characterLimit={questionsAnswerUpdateBodyTextMax}
        value={draft.text}
        error={error}
        onChange={(text) => updateDraft({ text })}
      />
      {!isSpoken && <SpeakPrompt onPress={() => openQuestion(question, 'RecordAnswer')} />}
    </>
  );
}

const styles = StyleSheet.create({
  speakPrompt: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
});
