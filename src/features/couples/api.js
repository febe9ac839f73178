import { useApiMutation, useApiQuery } from '../../api';
import { CouplesInvitesRetrieveResponse } from '../../api/generated/schemas';
import { useCurrentUserMutation } from '../../session';

/** Creates the user's invite, or replaces its code. */
export function useCreateInvite() {
  return useApiMutation({
    buildRequest: () => ({ method: 'post', url: '/couples', data: {} }),
    changes: ['me'],
  });
}

/** Reads `{ inviterName }` for `code`. Each request counts toward a rate limit. */
export function useInvite(code, { enabled = true } = {}) {
  return useApiQuery({
    url: `/couples/invites/${code}`,
    schema: CouplesInvitesRetrieveResponse,
    enabled,
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    refetchOnReconnect: true,
    refetchOnWindowFocus: false,
  });
}

export function useJoinCouple() {
  return useCurrentUserMutation({
    buildRequest: (code) => ({ method: 'post', url: '/couples/join', data: { code } }),
  });
}
