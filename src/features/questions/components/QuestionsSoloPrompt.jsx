import { useTranslation } from 'react-i18next';
import { SoloPrompt } from '../../../components';
import { QuestionsIllustration } from './illustrations';

export function QuestionsSoloPrompt() {
  const { t } = useTranslation('questions');
  return (
    <SoloPrompt
      illustration={<QuestionsIllustration />}
      title={t('solo.title')}
      message={t('solo.message')}
    />
  );
}
