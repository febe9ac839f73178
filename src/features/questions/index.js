import { AnswerScreen } from './screens/AnswerScreen';
import { RecordAnswerScreen } from './screens/RecordAnswerScreen';

export { useTodayQuestion } from './api';
export { QuestionsTab } from './screens/QuestionsTab';
export { TodayQuestionRow } from './components/TodayQuestionRow';

export const questionRoutes = [
  { name: 'Answer', component: AnswerScreen, presentation: 'form', path: 'questions/:date' },
  { name: 'RecordAnswer', component: RecordAnswerScreen, presentation: 'form' },
];
