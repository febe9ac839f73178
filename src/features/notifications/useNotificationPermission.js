import { useQuery } from '@tanstack/react-query';
import { useDeviceAdapters } from '../../device';
import { useDeviceValue } from '../../offline';

function getPermissionStatus({ isGranted, canRequest }, hasRequested) {
  if (isGranted) return 'granted';
  return canRequest && !hasRequested ? 'undetermined' : 'denied';
}

/**
 * `status` is 'undetermined', 'granted' or 'denied', and undefined until it has been read. It is
 * read again on each return to the foreground. `requestPermission()` prompts once per installation.
 */
export function useNotificationPermission() {
  const { notifications } = useDeviceAdapters();
  const [hasRequested, setHasRequested] = useDeviceValue('notifications.hasRequested', false);
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission() {
    if (hasRequested) return;
    await notifications.requestPermission();
    await refetch();
    setHasRequested(true);
  }

  return { status: permission && getPermissionStatus(permission, hasRequested), requestPermission };
}
