import { useMemo } from 'react';
import { useApiMutation, useApiQuery } from '../../api';
import {
  PactOccurrencesListResponse,
  PactsListResponse,
  PactsRetrieveResponse,
} from '../../api/generated/schemas';
import { useCalendar } from '../../calendar';
import { useRecordsWithQueuedWrites } from '../../offline';
import { useCurrentUser } from '../../session';
import { useLogEntries } from '../entries';
import {
  listCompletionEntries,
  listDayOccurrences,
  mergeOccurrences,
  selectAlerts,
} from './occurrences';

/** @typedef {import('zod').infer<typeof PactsRetrieveResponse>} Pact */

const EMPTY_RESPONSE = { results: [], pacts: [] };

export function usePactsQuery() {
  const { partner } = useCurrentUser();
  return useApiQuery({ url: '/pacts', schema: PactsListResponse, enabled: Boolean(partner) });
}

/** One pact, also a deleted one, or undefined until it is loaded. */
export function usePact(pactId) {
  return useApiQuery({ url: `/pacts/${pactId}`, schema: PactsRetrieveResponse }).data;
}

/** A mutation whose variables are `{ method = 'post', url, data, onSuccess(response) }`. */
export function usePactMutation(options) {
  return useApiMutation({
    buildRequest: ({ method = 'post', url, data }) => ({ method, url, data }),
    onSuccess: (response, { onSuccess }) => onSuccess?.(response),
    changes: ['pacts'],
    ...options,
  });
}

function canAffectCompletion({ type, body }) {
  return type !== 'create' || Boolean(body.pactId);
}

/** Returns `{ query, occurrences }`, with queued completions applied. */
export function useOccurrences() {
  const { partner } = useCurrentUser();
  const query = useApiQuery({
    url: '/pact-occurrences',
    schema: PactOccurrencesListResponse,
    dependsOn: ['pacts', 'me'],
    enabled: Boolean(partner),
  });
  const response = (partner && query.data) ?? EMPTY_RESPONSE;
  const storedEntries = useMemo(() => listCompletionEntries(response.results), [response]);
  const entries = useRecordsWithQueuedWrites(
    'entries',
    {
      data: storedEntries,
      dataUpdatedAt: query.dataUpdatedAt,
    },
    canAffectCompletion,
  );
  const occurrences = useMemo(() => mergeOccurrences(response, entries), [response, entries]);
  return { query, occurrences };
}

export function useTodayOccurrences() {
  const { todayDate } = useCalendar();
  return listDayOccurrences(useOccurrences().occurrences, todayDate);
}

/**
 * The viewer's open occurrences, from last Sunday to the 60th upcoming one, as
 * `[{ pactId, date, title, startsAt, alertAt, isProvisional }]`. Undefined until they are known.
 */
export function usePactAlerts() {
  const { id: userId, partner } = useCurrentUser();
  const { query, occurrences } = useOccurrences();
  const alerts = useMemo(() => selectAlerts(occurrences, userId), [occurrences, userId]);
  return partner && !query.data ? undefined : alerts;
}

/** Returns `completeOccurrence({ pactId, date })`, which queues an entry and offers Undo. */
export function useCompleteOccurrence() {
  const { todayDate } = useCalendar();
  const { occurrences } = useOccurrences();
  const logEntries = useLogEntries();

  return function completeOccurrence({ pactId, date }) {
    const occurrence = occurrences.find((item) => item.pactId === pactId && item.date === date);
    if (!occurrence || occurrence.completion || occurrence.isProvisional) return;
    const { title, minutes, icon } = occurrence.pact;
    const doneAt = date < todayDate ? occurrence.startsAt : new Date().toISOString();
    const entry = { title, minutes, icon, doneAt, source: 'pact' };
    logEntries([{ ...entry, pactId, date, createUrl: '/pact-completions' }]);
  };
}
