export { NotificationPermissionNotice } from './components/NotificationPermissionNotice';
export { QuietHoursNotice } from './components/QuietHoursNotice';
export { delayPastQuietHours } from './quietHours';
export { useNotificationPermission } from './useNotificationPermission';
export { formatWallClockTime, getWallClockTime, parseWallClockTime } from './wallClock';
