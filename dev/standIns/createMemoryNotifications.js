/**
 * The `notifications` adapter over in-memory state, for the preview, Jest and the benchmark. The
 * methods after `getPushToken` are the operating system's side.
 */
export function createMemoryNotifications({ initialState, onChange } = {}) {
  let state = { permission: 'undetermined', pending: [], delivered: [], ...initialState };
  let responseListener = null;
  let launchResponse = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange?.(state);
  }

  function omitNotification(notifications, id) {
    return notifications.filter((notification) => notification.id !== id);
  }

  async function getPermission() {
    return { isGranted: state.permission === 'granted', canRequest: state.permission !== 'denied' };
  }

  function deliverNotification(notification) {
    updateState({ pending: omitNotification(state.pending, notification.id) });
    if (state.permission !== 'granted') return;
    updateState({
      delivered: [...omitNotification(state.delivered, notification.id), notification],
    });
  }

  return {
    getPermission,

    requestPermission() {
      if (state.permission === 'undetermined') updateState({ permission: 'granted' });
      return getPermission();
    },

    openExactAlarmSettings: null,
    registerChannel: async () => {},
    registerCategory: async () => {},

    async scheduleNotification(notification) {
      updateState({ pending: [...omitNotification(state.pending, notification.id), notification] });
    },

    listPendingNotifications: async () => state.pending,
    listDeliveredNotifications: async () => state.delivered,
    cancelNotification: async (id) => updateState({ pending: omitNotification(state.pending, id) }),
    dismissNotification: async (id) =>
      updateState({ delivered: omitNotification(state.delivered, id) }),
    clearAllNotifications: async () => updateState({ pending: [], delivered: [] }),

    subscribeToResponses(onResponse) {
      responseListener = onResponse;
      if (launchResponse) onResponse(launchResponse);
      launchResponse = null;
      return () => {
        responseListener = null;
      };
    },

    getPushToken: async () => ({ token: 'memory-push-token', platform: 'ios' }),

    getState: () => state,
    setPermission: (permission) => updateState({ permission }),
    deliverNotification,

    deliverDueNotifications(now) {
      state.pending.filter(({ fireAt }) => fireAt <= now).forEach(deliverNotification);
    },

    tapNotification(notification, actionId = null) {
      if (responseListener) responseListener({ actionId, notification });
      else launchResponse = { actionId, notification };
    },
  };
}
