import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../../api';
import { useDeviceAdapters } from '../../device';
import { useNotificationPermission } from '../notifications';

// The system can replace a token, so it is sent again on a later return to the foreground.
const TOKEN_STALE_TIME_MS = 60 * 60 * 1000;

/**
 * Attaches the device's push token to the session once notifications are allowed. It is a query so
 * that a failure is retried on reconnect and on foreground.
 */
export function usePushRegistration() {
  const { notifications } = useDeviceAdapters();
  const { sendRequest } = useApiClient();
  const { status } = useNotificationPermission();

  async function registerToken() {
    const pushToken = await notifications.getPushToken();
    await sendRequest({ method: 'put', url: '/me/push-token', data: pushToken });
    return pushToken;
  }

  useQuery({
    queryKey: ['push-token'],
    queryFn: registerToken,
    enabled: status === 'granted',
    staleTime: TOKEN_STALE_TIME_MS,
  });
}
