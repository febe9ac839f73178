import { useEffect, useRef } from 'react';
import { useApiQuery } from '../api';
import { MeRetrieveResponse } from '../api/generated/schemas';
import { QueryStateView } from '../components/QueryStateView';
import { StandaloneScreen } from '../components/StandaloneScreen';
import { useDeviceAdapters } from '../device';
import { CurrentUserContext } from './SessionContext';
import { useServerSync } from './useServerSync';

/** Drops everything that was read as a member of another couple, or while solo. */
function useCacheResetOnCoupleChange({ queryClient, writeQueue }, coupleId) {
  const { files } = useDeviceAdapters();
  const previousCoupleId = useRef(coupleId);
  useEffect(() => {
    if (previousCoupleId.current !== undefined && previousCoupleId.current !== coupleId) {
      queryClient.resetQueries({ predicate: (query) => query.queryKey[0] !== '/me' });
      writeQueue.removeSyncedOperations();
      files.clearMediaCache();
    }
    previousCoupleId.current = coupleId;
  }, [queryClient, writeQueue, files, coupleId]);
}

export function CurrentUserProvider({ session, children }) {
  const userQuery = useApiQuery({ url: '/me', schema: MeRetrieveResponse });
  useServerSync(session);
  useCacheResetOnCoupleChange(session, userQuery.data?.coupleId);

  if (!userQuery.data) {
    return (
      <StandaloneScreen>
        <QueryStateView query={userQuery} />
      </StandaloneScreen>
    );
  }
  return <CurrentUserContext value={userQuery.data}>{children}</CurrentUserContext>;
}
