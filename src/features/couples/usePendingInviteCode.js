import { useDeviceValue } from '../../offline';

/** The invite code that awaits confirmation. It belongs to the device, so it survives sign-up. */
export function usePendingInviteCode() {
  return useDeviceValue('couples.pendingInviteCode', null);
}
