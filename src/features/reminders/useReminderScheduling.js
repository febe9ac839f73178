import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getDeviceDate, useCalendar, useDeviceDate } from '../../calendar';
import { useDeviceAdapters } from '../../device';
import { translate } from '../../i18n';
import { useIsForeground } from '../../offline';
import { useCurrentUser } from '../../session';
import { useWeekEntries } from '../entries';
import { useNotificationPermission } from '../notifications';
import { usePactAlerts } from '../pacts';
import { useTodos } from '../todos';
import { createReconciler } from './createReconciler';
import { listEveningDates, listReminders, REMINDER_KINDS } from './listReminders';
import { ACTION_CATEGORY_ID } from './planNotifications';
import { useSnoozes } from './useSnoozes';

function registerChannelsAndActions(notifications) {
  const actions = ['done', 'snooze'].map((id) => ({
    id,
    label: translate(`reminders:actions.${id}`),
  }));
  return Promise.all([
    notifications.registerCategory({ id: ACTION_CATEGORY_ID, actions }),
    ...REMINDER_KINDS.map((id) =>
      notifications.registerChannel({ id, name: translate(`reminders:channels.${id}`) }),
    ),
  ]);
}

/** The dates that get an evening reminder, or undefined until this week's entries have loaded. */
function useEveningDates() {
  const { id: userId, eveningReminderEnabled } = useCurrentUser();
  const { query, entries } = useWeekEntries(useCalendar().currentWeekKey);
  const todayDate = useDeviceDate();
  const isLoaded = query.data !== undefined;
  // Most entries leave the dates equal, and then cause no rescheduling.
  const selectDates = useShallow(() => {
    if (!eveningReminderEnabled) return [];
    if (!isLoaded) return undefined;
    const ownEntries = entries.filter((entry) => entry.userId === userId);
    const loggedDates = new Set(ownEntries.map((entry) => getDeviceDate(entry.doneAt)));
    return listEveningDates(todayDate, loggedDates);
  });
  return selectDates();
}

function useReminders() {
  const { todos, isComplete } = useTodos();
  const pactAlerts = usePactAlerts();
  const eveningDates = useEveningDates();
  const { snoozes } = useSnoozes();
  return useMemo(() => {
    const isKnownByKind = {
      todo: isComplete,
      pact: Boolean(pactAlerts),
      evening: Boolean(eveningDates),
    };
    return {
      reminders: listReminders({ todos, pactAlerts, eveningDates, snoozes }),
      unknownKinds: REMINDER_KINDS.filter((kind) => !isKnownByKind[kind]),
    };
  }, [todos, isComplete, pactAlerts, eveningDates, snoozes]);
}

/** Reconciles local notifications at launch, on each change and when the app changes state. */
export function useReminderScheduling() {
  const { notifications } = useDeviceAdapters();
  const user = useCurrentUser();
  const isForeground = useIsForeground();
  const { status } = useNotificationPermission();
  const { reminders, unknownKinds } = useReminders();
  const [reconcileNotifications] = useState(() => createReconciler(notifications));

  useEffect(() => {
    registerChannelsAndActions(notifications).catch(console.error);
  }, [notifications]);

  useEffect(() => {
    if (!status) return undefined;
    const abortController = new AbortController();
    reconcileNotifications({
      reminders: status === 'granted' ? reminders : [],
      unknownKinds,
      user,
      signal: abortController.signal,
    }).catch(console.error);
    return () => abortController.abort();
  }, [reconcileNotifications, status, reminders, unknownKinds, user, isForeground]);
}
