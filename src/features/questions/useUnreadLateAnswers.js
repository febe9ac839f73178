import { useEffect } from 'react';
import { useMarkSeen, useRetainedUnreadIds } from '../unreadItems';

/**
 * Marks the partner's answers as seen, and returns the earlier days' questions among them. Pages of
 * `query` are loaded until every unread answer is found.
 */
export function useUnreadLateAnswers({
  data: questions,
  hasNextPage,
  isFetching,
  isError,
  fetchNextPage,
}) {
  const answerIds = useRetainedUnreadIds('answer');
  const answeredQuestions = (questions ?? []).filter(({ partnerAnswerId }) =>
    answerIds.includes(partnerAnswerId),
  );
  const needsNextPage =
    answeredQuestions.length < answerIds.length && hasNextPage && !isFetching && !isError;
  useMarkSeen({ kinds: questions ? ['answer'] : [] });

  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage, questions]);

  return answeredQuestions.filter((question) => question !== questions[0]);
}
