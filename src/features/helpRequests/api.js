import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient, useApiMutation, useApiQuery, usePaginatedQuery } from '../../api';
import {
  HelpRequestPreviewsCreateBody,
  HelpRequestPreviewsCreateResponse,
  HelpRequestsCreateResponse,
  HelpRequestsListResponse,
  HelpRequestSuggestionsListResponse,
} from '../../api/generated/schemas';
import { useCalendar, useCurrentMinute } from '../../calendar';
import { useSnackbar } from '../../components';
import { useDeviceAdapters } from '../../device';
import { useDebouncedText } from '../../forms';
import { formatMinuteCount } from '../../i18n/formatters';
import { useCurrentUser } from '../../session';
import { annotateRequest } from './requestState';

// A suggestion's window depends on the time of day.
const SUGGESTION_REFETCH_INTERVAL_MS = 10 * 60 * 1000;
const UNDOABLE_ACTIONS = ['decline', 'complete', 'cancel'];

/** Returns `{ query, requests }`: the couple's requests, newest first, after `annotateRequest`. */
export function useRequests() {
  const { id: userId, coupleId, partner } = useCurrentUser();
  const { getDateOfInstant } = useCalendar();
  const now = useCurrentMinute();
  const query = usePaginatedQuery({
    url: '/help-requests',
    schema: HelpRequestsListResponse,
    enabled: Boolean(partner),
  });
  const requests = useMemo(
    () =>
      (query.data ?? [])
        // The cache outlives an ended couple by one render.
        .filter((request) => request.coupleId === coupleId)
        .map((request) => annotateRequest(request, { userId, now, getDateOfInstant })),
    [query.data, coupleId, userId, now, getDateOfInstant],
  );
  return { query, requests };
}

/** The requests that the viewer took on and has not finished, the earliest window first. */
export function useAcceptedRequests() {
  return useRequests()
    .requests.filter((request) => request.role === 'doer' && request.isActive && request.acceptedAt)
    .sort((first, second) => Date.parse(first.expiresAt) - Date.parse(second.expiresAt));
}

/** A query whose data is the list of suggested tasks, the best first. */
export function useRequestSuggestions({ isOffer }) {
  return useApiQuery({
    url: '/help-request-suggestions',
    params: { isOffer },
    schema: HelpRequestSuggestionsListResponse,
    dependsOn: ['help-requests', 'entries'],
    refetchInterval: SUGGESTION_REFETCH_INTERVAL_MS,
    select: (response) => response.results,
  });
}

/** `{ phrase, minutes, window }` for `task` as it is typed, or undefined if there is no answer. */
export function useRequestPreview(task) {
  const { sendRequest } = useApiClient();
  const data = { task: useDebouncedText(task.trim()) };
  const isValid = HelpRequestPreviewsCreateBody.safeParse(data).success;
  const query = useQuery({
    queryKey: ['help-request-previews', data],
    queryFn: ({ signal }) =>
      sendRequest({
        method: 'post',
        url: '/help-request-previews',
        data,
        schema: HelpRequestPreviewsCreateResponse,
        signal,
      }),
    enabled: isValid,
    placeholderData: keepPreviousData,
    retry: false,
    gcTime: 0,
  });
  return isValid && !query.isPaused ? query.data : undefined;
}

/** A mutation that takes `{ task, minutes, window, isOffer }`. */
export function useCreateRequest({ showsErrors } = {}) {
  const { coupleId } = useCurrentUser();
  const { haptics } = useDeviceAdapters();
  // A retry reuses its id, so a double tap or a lost response cannot send a request twice.
  const [idsByContent] = useState(() => new Map());

  return useApiMutation({
    buildRequest({ task, minutes, window, isOffer }) {
      const fields = { coupleId, task, minutes, window, isOffer };
      const content = JSON.stringify(fields);
      if (!idsByContent.has(content)) idsByContent.set(content, randomUUID());
      const data = { ...fields, id: idsByContent.get(content) };
      return { method: 'post', url: '/help-requests', data, schema: HelpRequestsCreateResponse };
    },
    changes: ['help-requests'],
    showsErrors,
    onSuccess() {
      idsByContent.clear();
      haptics.playSuccess();
    },
  });
}

/** Returns `runAction(action)` for `request`, and the `pendingAction` while one is running. */
export function useRequestActions(request) {
  const { t } = useTranslation('helpRequests');
  const { haptics } = useDeviceAdapters();
  const showSnackbar = useSnackbar();

  const { mutate, isPending, variables } = useApiMutation({
    buildRequest: ({ id, action }) => ({ method: 'post', url: `/help-requests/${id}/${action}` }),
    changes: ['help-requests', 'entries', 'unread-items'],
    onSuccess(response, { id, action }) {
      if (action === 'reopen') return;
      if (action === 'complete') haptics.playSuccess();
      showSnackbar({
        message: t(`results.${action}`, { duration: formatMinuteCount(response.minutes) }),
        onUndo: UNDOABLE_ACTIONS.includes(action) ? () => reopenRequest(id) : undefined,
      });
    },
  });

  function reopenRequest(id) {
    mutate({ id, action: 'reopen' });
  }

  // A list reuses its rows for other requests, so the running action may not be this request's.
  const pendingAction = isPending && variables.id === request.id ? variables.action : null;
  return {
    pendingAction,
    runAction(action) {
      if (!pendingAction) mutate({ id: request.id, action });
    },
  };
}
