import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionsAnswerUpdateBody } from '../../../api/generated/schemas';
import {
  AppText,
  Button,
  Notice,
  OfflineNotice,
  ScreenLayout,
  useIsShortScreen,
} from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { validateValues } from '../../../forms';
import { usePartnerName } from '../../../session';
import { MicrophoneNotice } from '../../voice';
import { hasContent } from '../answerDraft';
import { useSendAnswer } from '../api';
import { AnswerBubbles } from '../components/AnswerBubbles';
import { AnswerFields } from '../components/AnswerFields';
import { QuestionLoader } from '../components/QuestionLoader';
import { useAnswerDraft } from '../useAnswerDraft';
import { useDraftTranscription } from '../useDraftTranscription';

const TEXT_SCHEMA = QuestionsAnswerUpdateBody.pick({ text: true });

function AnswerForm({ navigation, question, microphoneProblem }) {
  const { t } = useTranslation('questions');
  const { haptics } = useDeviceAdapters();
  const isShortScreen = useIsShortScreen();
  const name = usePartnerName();
  const { draft, hasUnsentDraft, clearDraft } = useAnswerDraft(question);
  const transcriptionStatus = useDraftTranscription(question);
  const [isValidating, setIsValidating] = useState(false);
  const sendAnswer = useSendAnswer({ date: question.date, onSent: handleSent });
  const isLocked = Boolean(question.partnerAnswer);
  const textError = hasContent(draft) ? validateValues(TEXT_SCHEMA, draft)?.text : t('form.empty');

  function closeForm() {
    // The user may have left during a slow upload.
    if (navigation.isFocused()) navigation.navigate('Connect', { tab: 'questions' });
    clearDraft();
  }

  function handleSent() {
    haptics.playSuccess();
    closeForm();
  }

  function submitAnswer() {
    setIsValidating(true);
    if (!textError) sendAnswer.mutate(draft);
  }

  const footer = isLocked ? (
    <Button
      label={t(hasUnsentDraft ? 'form.discard' : 'common:actions.done')}
      onPress={closeForm}
    />
  ) : (
    <Button
      icon={Send}
      label={t(question.ownAnswer ? 'common:actions.save' : 'form.send')}
      isLoading={sendAnswer.isPending || transcriptionStatus === 'transcribing'}
      onPress={submitAnswer}
    />
  );
  return (
    <ScreenLayout title={t('title')} hasGlow footer={footer}>
      <AppText role="heading" variant={isShortScreen ? 'title' : 'headline'}>
        {question.text}
      </AppText>
      {isLocked ? (
        <Notice icon={Lock} message={t('errors.answers_locked')} />
      ) : (
        <AppText color="secondaryText">
          {t(question.hasPartnerAnswered ? 'status.hidden' : 'status.awaitingPartner', { name })}
        </AppText>
      )}
      <OfflineNotice message={t('offline')} />
      {Boolean(microphoneProblem) && <MicrophoneNotice reason={microphoneProblem} />}
      {isLocked && !hasUnsentDraft ? (
        <AnswerBubbles question={question} />
      ) : (
        <AnswerFields
          question={question}
          transcriptionStatus={transcriptionStatus}
          isSending={sendAnswer.isPending}
          error={isValidating ? textError : undefined}
        />
      )}
    </ScreenLayout>
  );
}

export function AnswerScreen({ navigation, route }) {
  const { date, microphoneProblem } = route.params;
  return (
    <QuestionLoader date={date}>
      {(question) => (
        <AnswerForm
          navigation={navigation}
          question={question}
          microphoneProblem={microphoneProblem}
        />
      )}
    </QuestionLoader>
  );
}
