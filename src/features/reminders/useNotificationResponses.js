import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useDeviceAdapters } from '../../device';
import { useCompleteOccurrence, usePactAlerts } from '../pacts';
import { useTodos, useTodoWrites } from '../todos';
import { getUnreadItemRoute } from '../unreadItems';
import { useSnoozes } from './useSnoozes';

function getNotificationRoute(data) {
  if (data.kind === 'todo') return { name: 'Todo', params: { todoId: data.todoId } };
  if (data.kind === 'pact') return { name: 'Plans', params: { tab: 'pacts' } };
  if (data.kind === 'evening') return { name: 'Home' };
  return getUnreadItemRoute(data);
}

/** A tap can launch the app, and then arrives before the navigator has mounted. */
function navigateWhenReady(navigation, { name, params }) {
  if (navigation.isReady()) {
    navigation.navigate(name, params);
    return;
  }
  const unsubscribe = navigation.addListener('state', () => {
    if (!navigation.isReady()) return;
    unsubscribe();
    navigation.navigate(name, params);
  });
}

/** Handles Done and Snooze, and opens the item of a tapped reminder or push. */
export function useNotificationResponses() {
  const { notifications } = useDeviceAdapters();
  const navigation = use(NavigationContainerRefContext);
  const { todos } = useTodos();
  const { completeTodo } = useTodoWrites();
  const pactAlerts = usePactAlerts();
  const completeOccurrence = useCompleteOccurrence();
  const { snoozeReminder } = useSnoozes();

  function openItem(data) {
    navigateWhenReady(navigation, getNotificationRoute(data));
  }

  /** An item that has not loaded is opened instead, so that the user can complete it there. */
  function completeItem(data) {
    const { kind, todoId, pactId, date } = data;
    const todo = todos.find(({ id }) => id === todoId);
    if (todo) completeTodo(todo);
    else if (kind === 'pact' && pactAlerts) completeOccurrence({ pactId, date });
    else openItem(data);
  }

  const handleResponse = useEffectEvent(({ actionId, notification: { id, data } }) => {
    // Android leaves a notification in the tray after one of its buttons is pressed.
    notifications.dismissNotification(id).catch(console.error);
    if (actionId === 'snooze') snoozeReminder(data.snoozeKey);
    else if (actionId === 'done') completeItem(data);
    else openItem(data);
  });

  useEffect(
    () => notifications.subscribeToResponses((response) => handleResponse(response)),
    [notifications],
  );
}
