export const notifications = { clearAllNotifications: async () => {} };
