import { useEffect } from 'react';
import { connectEventStream } from '../api/connectEventStream';
import { refreshAllResources } from '../api/queryCache';
import { useDeviceAdapters } from '../device';
import { useIsForeground, useIsOnline } from '../offline';
import { useSession } from './SessionContext';

/** Sends queued writes while online, and receives events while also in the foreground. */
export function useServerSync(session) {
  const { network } = useDeviceAdapters();
  const { signOut } = useSession();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  // `isForeground` is a dependency because resuming also retries writes that are in backoff.
  useEffect(() => {
    if (!isOnline) return undefined;
    session.writeQueue.resumeSending();
    return session.writeQueue.pauseSending;
  }, [session, isOnline, isForeground]);

  useEffect(() => {
    if (!isOnline || !isForeground) return undefined;
    return connectEventStream({
      openWebSocket: network.openWebSocket,
      baseUrl: session.apiClient.baseUrl,
      token: session.token,
      onReady() {
        refreshAllResources(session.queryClient);
        session.writeQueue.resumeSending();
      },
      onEvent: session.scheduleRefresh,
      onUnauthorized: signOut,
    });
  }, [session, network, signOut, isOnline, isForeground]);
}
