import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, OfflineNotice, RecordList, ScrollContent } from '../../../components';
import { formatShortName } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { spacing } from '../../../theme';
import { useQuestions } from '../api';
import { useUnreadLateAnswers } from '../useUnreadLateAnswers';
import { PastQuestionCard } from './PastQuestionCard';
import { QuestionsSoloPrompt } from './QuestionsSoloPrompt';
import { TodayQuestionCard } from './TodayQuestionCard';

function QuestionList({ partnerName }) {
  const { t } = useTranslation('questions');
  const query = useQuestions();
  const [todayQuestion, ...earlierQuestions] = query.data ?? [];
  const lateQuestions = useUnreadLateAnswers(query);
  const pastQuestions = earlierQuestions.filter((question) => !lateQuestions.includes(question));

  const header = todayQuestion && (
    <>
      <OfflineNotice message={t('offline')} />
      {lateQuestions.map((question) => (
        <PastQuestionCard key={question.id} question={question} partnerName={partnerName} />
      ))}
      <TodayQuestionCard question={todayQuestion} partnerName={partnerName} />
      {pastQuestions.length > 0 && (
        <AppText role="heading" variant="title" style={styles.section}>
          {t('earlier')}
        </AppText>
      )}
    </>
  );
  return (
    <RecordList
      query={query}
      records={pastQuestions}
      renderRecord={(question) => (
        <PastQuestionCard question={question} partnerName={partnerName} />
      )}
      header={header}
      emptyView={
        <AppText variant="detail" color="secondaryText" align="center" style={styles.section}>
          {t('firstDay')}
        </AppText>
      }
    />
  );
}

export function QuestionsTab() {
  const { partner } = useCurrentUser();
  if (partner) return <QuestionList partnerName={formatShortName(partner.displayName)} />;
  return (
    <ScrollContent>
      <QuestionsSoloPrompt />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
});
