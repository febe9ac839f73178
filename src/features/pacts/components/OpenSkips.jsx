import { useCalendar } from '../../../calendar';
import { Card } from '../../../components';
import { useCurrentUser } from '../../../session';
import { useOccurrences } from '../api';
import { canTakeOccurrence, getOccurrenceKey } from '../occurrences';
import { PactOccurrenceRow } from './PactOccurrenceRow';

/** The partner's skips after today, which the week card does not show until their day is picked. */
export function OpenSkips() {
  const user = useCurrentUser();
  const { todayDate } = useCalendar();
  const skips = useOccurrences().occurrences.filter(
    (item) =>
      canTakeOccurrence(item, todayDate) && item.date !== todayDate && item.ownerUserId !== user.id,
  );
  if (skips.length === 0) return null;
  return (
    <Card isList>
      {skips.map((occurrence) => (
        <PactOccurrenceRow key={getOccurrenceKey(occurrence)} occurrence={occurrence} />
      ))}
    </Card>
  );
}
