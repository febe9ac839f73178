export const questionRoutes = [];
export const QuestionsTab = () => null;
export const TodayQuestionRow = () => null;
export const useTodayQuestion = () => null;
