export function createFakeNotifications() {
  return { clearAllNotifications: async () => {} };
}
