import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  OfflineNotice,
  RecordList,
  ScrollContent,
  SectionHeading,
} from '../../../components';
import { useCurrentUser } from '../../../session';
import { spacing } from '../../../theme';
import { useQuestions } from '../api';
import { useUnreadLateAnswers } from '../useUnreadLateAnswers';
import { PastQuestionCard } from '../components/PastQuestionCard';
import { QuestionsSoloPrompt } from '../components/QuestionsSoloPrompt';
import { TodayQuestionCard } from '../components/TodayQuestionCard';

function QuestionList() {
  const { t } = useTranslation('questions');
  const query = useQuestions();
  const [todayQuestion, ...earlierQuestions] = query.data ?? [];
  const lateQuestions = useUnreadLateAnswers(query);
  const pastQuestions = earlierQuestions.filter((question) => !lateQuestions.includes(question));

  const header = todayQuestion && (
    <>
      <OfflineNotice message={t('offline')} />
      {lateQuestions.map((question) => (
        <PastQuestionCard key={question.id} question={question} />
      ))}
      <TodayQuestionCard question={todayQuestion} />
      {pastQuestions.length > 0 && <SectionHeading>{t('earlier')}</SectionHeading>}
    </>
  );
  return (
    <RecordList
      query={query}
      records={pastQuestions}
      renderRecord={(question) => <PastQuestionCard question={question} />}
      header={header}
      emptyView={
        <AppText variant="detail" color="secondaryText" align="center" style={styles.hint}>
          {t('firstDay')}
        </AppText>
      }
    />
  );
}

export function QuestionsTab() {
  const { partner } = useCurrentUser();
  if (partner) return <QuestionList />;
  return (
    <ScrollContent>
      <QuestionsSoloPrompt />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.md },
});
