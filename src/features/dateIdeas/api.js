import { useApiMutation, useApiQuery, usePaginatedQuery } from '../../api';
import { DateIdeasListResponse, DateIdeasSavedListResponse } from '../../api/generated/schemas';

// A self-hosted model gets 20 seconds before the server uses its catalog.
const GENERATION_TIMEOUT_MS = 30_000;

export function useLatestIdeas() {
  return useApiQuery({ url: '/date-ideas', schema: DateIdeasListResponse });
}

export function useSavedIdeas() {
  return usePaginatedQuery({ url: '/date-ideas/saved', schema: DateIdeasSavedListResponse });
}

export function useGenerateIdeas() {
  return useApiMutation({
    buildRequest: (data) => ({
      method: 'post',
      url: '/date-ideas/generate',
      data,
      timeout: GENERATION_TIMEOUT_MS,
    }),
    changes: ['date-ideas'],
    showsErrors: false,
  });
}

export function useUpdateIdea(idea) {
  return useApiMutation({
    buildRequest: (data) => ({ method: 'patch', url: `/date-ideas/${idea.id}`, data }),
    changes: ['date-ideas'],
  });
}
