import { Card } from '../../../components';
import { AcceptedRequestRow, useAcceptedRequests } from '../../helpRequests';
import { PactOccurrenceRow, useTodayOccurrences } from '../../pacts';
import { TodayQuestionRow, useTodayQuestion } from '../../questions';
import { DueTodoRow, useTodosDueToday } from '../../todos';

/** Today's pacts, accepted requests, due to-dos and question. It is hidden when there are none. */
export function TodayCard() {
  const occurrences = useTodayOccurrences();
  const requests = useAcceptedRequests();
  const todos = useTodosDueToday();
  const question = useTodayQuestion();
  if (occurrences.length + requests.length + todos.length === 0 && !question) return null;

  return (
    <Card isList>
      {occurrences.map((occurrence) => (
        <PactOccurrenceRow key={occurrence.pactId} occurrence={occurrence} />
      ))}
      {requests.map((request) => (
        <AcceptedRequestRow key={request.id} request={request} />
      ))}
      {todos.map((todo) => (
        <DueTodoRow key={todo.id} todo={todo} />
      ))}
      {question && <TodayQuestionRow question={question} />}
    </Card>
  );
}
