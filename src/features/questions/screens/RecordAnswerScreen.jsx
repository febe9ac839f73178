import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { IconButton, ScreenLayout } from '../../../components';
import { VoiceRecorder } from '../../voice';
import { QuestionLoader } from '../components/QuestionLoader';
import { useAnswerDraft } from '../useAnswerDraft';

function AnswerRecorder({ navigation, question }) {
  const { t } = useTranslation('questions');
  const { updateDraft } = useAnswerDraft(question);

  function openForm(microphoneProblem) {
    navigation.navigate('Answer', { date: question.date, microphoneProblem });
  }

  function handleRecorded(file) {
    updateDraft({ recording: { file, isAbandoned: false } });
    openForm();
  }

  return (
    <ScreenLayout
      title={t('title')}
      hasGlow
      action={<IconButton icon={Keyboard} label={t('type')} onPress={openForm} />}
    >
      <VoiceRecorder
        hint={question.text}
        onRecorded={handleRecorded}
        onAbandoned={(file) => updateDraft({ recording: { file, isAbandoned: true } })}
        onUnavailable={openForm}
      />
    </ScreenLayout>
  );
}

export function RecordAnswerScreen({ navigation, route }) {
  return (
    <QuestionLoader date={route.params.date}>
      {(question) => <AnswerRecorder navigation={navigation} question={question} />}
    </QuestionLoader>
  );
}
