import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { ApiClientContext } from '../api/ApiClientContext';
import { AccountStoreContext } from '../offline/storedValues';
import { WriteQueueContext } from '../offline/useQueuedWrites';
import { CurrentUserProvider } from './CurrentUserProvider';
import { SessionContext } from './SessionContext';

/** Runs at launch and after sign-out. It is a query so that it waits for a network and retries. */
function TokenRevocation({ revokeQueuedTokens }) {
  useQuery({ queryKey: ['token-revocation'], queryFn: revokeQueuedTokens, retry: true });
  return null;
}

/** Provides the current session's services, and remounts `children` when the user changes. */
export function SessionProvider({ sessionManager, children }) {
  const { store, signIn, signOut, signOutAndRevoke, revokeQueuedTokens } = sessionManager;
  const { session } = useStore(store);
  const { eraseUnsyncedData } = session;
  const actions = useMemo(
    () => ({ signIn, signOut, signOutAndRevoke, eraseUnsyncedData }),
    [signIn, signOut, signOutAndRevoke, eraseUnsyncedData],
  );

  return (
    <SessionContext key={session.userId} value={actions}>
      <ApiClientContext value={session.apiClient}>
        <QueryClientProvider client={session.queryClient}>
          <TokenRevocation revokeQueuedTokens={revokeQueuedTokens} />
          <AccountStoreContext value={session.accountStore}>
            <WriteQueueContext value={session.writeQueue}>
              {session.userId ? (
                <CurrentUserProvider session={session}>{children}</CurrentUserProvider>
              ) : (
                children
              )}
            </WriteQueueContext>
          </AccountStoreContext>
        </QueryClientProvider>
      </ApiClientContext>
    </SessionContext>
  );
}
