import { useTranslation } from 'react-i18next';
import { QueryStateView, ScreenLayout } from '../../../components';
import { useCurrentUser } from '../../../session';
import { useQuestion } from '../api';
import { QuestionsSoloPrompt } from './QuestionsSoloPrompt';

/** Renders `children(question)`, or until then a screen with the solo, loading or error state. */
export function QuestionLoader({ date, children }) {
  const { t } = useTranslation('questions');
  const { partner } = useCurrentUser();
  const query = useQuestion(date);
  if (partner && query.data) return children(query.data);
  return (
    <ScreenLayout title={t('title')}>
      {partner ? <QueryStateView query={query} /> : <QuestionsSoloPrompt />}
    </ScreenLayout>
  );
}
