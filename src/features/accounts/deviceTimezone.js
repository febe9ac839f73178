import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { useIsForeground, useIsOnline } from '../../offline';
import { useCurrentUser, useUpdateCurrentUser } from '../../session';

export function getDeviceTimezone() {
  return getCalendars()[0].timeZone;
}

/** Stores the device's time zone as the user's own at launch, on foreground and on reconnect. */
export function TimezoneSync() {
  const user = useCurrentUser();
  const updateUser = useUpdateCurrentUser({ showsErrors: false });
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  // `user.timezone` is no dependency: two devices in different zones would overwrite it in a loop.
  const syncTimezone = useEffectEvent(() => {
    const timezone = getDeviceTimezone();
    if (timezone !== user.timezone) updateUser.mutate({ timezone });
  });

  useEffect(() => {
    if (isOnline && isForeground) syncTimezone();
  }, [isOnline, isForeground]);

  return null;
}
