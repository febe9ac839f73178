import { useQueryClient } from '@tanstack/react-query';
import { buildQueryKey, useApiMutation } from '../api';
import { MeRetrieveResponse } from '../api/generated/schemas';

/** A `useApiMutation` for a route that responds with the current user, who is then replaced. */
export function useCurrentUserMutation({ buildRequest, ...options }) {
  const queryClient = useQueryClient();
  return useApiMutation({
    ...options,
    buildRequest: (variables) => ({ ...buildRequest(variables), schema: MeRetrieveResponse }),
    onSuccess: (user) => queryClient.setQueryData(buildQueryKey('/me'), user),
  });
}

/** Changes profile fields and settings: `mutate({ reminderTone: 'direct' })`. */
export function useUpdateCurrentUser(options) {
  return useCurrentUserMutation({
    ...options,
    buildRequest: (data) => ({ method: 'patch', url: '/me', data }),
  });
}
