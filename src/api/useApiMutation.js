import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSnackbar } from '../components/SnackbarContext';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { useApiClient } from './ApiClientContext';
import { refreshResource } from './queryCache';

/**
 * A write that needs a connection. `buildRequest(variables)` returns a `sendRequest` config. The
 * mutation stays pending until the resources in `changes` are refetched. A failure shows a
 * snackbar, unless `showsErrors` is false because the caller displays it.
 */
export function useApiMutation({ buildRequest, changes = [], showsErrors = true, onSuccess }) {
  const { sendRequest } = useApiClient();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();

  function refreshChangedResources() {
    return Promise.all(changes.map((resource) => refreshResource(queryClient, resource)));
  }

  return useMutation({
    mutationFn: async (variables) => sendRequest(await buildRequest(variables)),
    async onSuccess(response, variables) {
      await onSuccess?.(response, variables);
      await refreshChangedResources();
    },
    onError(error) {
      if (showsErrors) showSnackbar({ message: getErrorMessage(error), isError: true });
      // A rejected write usually means that the screen showed an outdated record.
      if (!error.isRetryable) refreshChangedResources();
    },
  });
}
