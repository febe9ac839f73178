import { useApiQuery } from '../../api';
import { BalanceRetrieveResponse } from '../../api/generated/schemas';
import { useCurrentUser } from '../../session';
import { useWeekEntries } from '../entries';
import { selectCoupleEntries } from './split';

/** Returns `{ query, entries }`: the entries that count toward the week, queued ones included. */
export function useBalanceEntries(weekKey) {
  const { coupleId, partner } = useCurrentUser();
  const { query, entries } = useWeekEntries(weekKey);
  return { query, entries: partner ? selectCoupleEntries(entries, coupleId) : entries };
}

/** The id of the heavier partner while the server flags an imbalance, and otherwise null. */
export function useOverloadedUserId(weekKey) {
  const { data } = useApiQuery({
    url: '/balance',
    params: { weekKey },
    schema: BalanceRetrieveResponse,
    dependsOn: ['entries'],
  });
  return data?.imbalanceFlag ? data.heavierUserId : null;
}
