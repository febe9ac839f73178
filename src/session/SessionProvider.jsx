import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { ApiClientContext } from '../api/ApiClientContext';
import { AccountStoreContext } from '../offline/storedValues';
import { WriteQueueContext } from '../offline/useQueuedWrites';
import { CurrentUserProvider } from './CurrentUserProvider';
import { SessionContext } from './SessionContext';

/** Provides the current session's services, and remounts `children` when the user changes. */
export function SessionProvider({ sessionManager, children }) {
  const { store, signIn, signOut } = sessionManager;
  const { session } = useStore(store);
  const { eraseUnsyncedData } = session;
  const actions = useMemo(
    () => ({ signIn, signOut, eraseUnsyncedData }),
    [signIn, signOut, eraseUnsyncedData],
  );

  return (
    <SessionContext key={session.userId} value={actions}>
      <ApiClientContext value={session.apiClient}>
        <QueryClientProvider client={session.queryClient}>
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
