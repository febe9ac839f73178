export const reminderRoutes = [];
export const NotificationSync = () => null;
