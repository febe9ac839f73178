import { createFakePush } from '../fakePush';
import { createMemoryNotifications } from './createMemoryNotifications';
import { renderNotificationTray } from './renderNotificationTray';

// Each browser tab is one phone, and a reload is a restart.
const STATE_KEY = 'evenkeel.notifications';
const DELIVERY_INTERVAL_MS = 1000;

const actionsByCategoryId = new Map();

const memoryNotifications = createMemoryNotifications({
  initialState: JSON.parse(sessionStorage.getItem(STATE_KEY)),
  onChange(state) {
    sessionStorage.setItem(STATE_KEY, JSON.stringify(state));
    renderDeliveredNotifications();
  },
});

function buildBanner(notification) {
  const { tapNotification, dismissNotification } = memoryNotifications;
  const actions = (actionsByCategoryId.get(notification.categoryId) ?? []).map(({ id, label }) => ({
    label,
    onPress: () => tapNotification(notification, id),
  }));
  return {
    ...notification,
    onPress: () => tapNotification(notification),
    actions: [...actions, { label: 'Clear', onPress: () => dismissNotification(notification.id) }],
  };
}

function renderDeliveredNotifications() {
  renderNotificationTray(memoryNotifications.getState().delivered.map(buildBanner));
}

setInterval(() => memoryNotifications.deliverDueNotifications(Date.now()), DELIVERY_INTERVAL_MS);

window.fakePush = createFakePush(memoryNotifications.deliverNotification);

export const notifications = {
  ...memoryNotifications,
  getPushToken: window.fakePush.getPushToken,

  async registerCategory({ id, actions }) {
    actionsByCategoryId.set(id, actions);
    renderDeliveredNotifications();
  },
};
