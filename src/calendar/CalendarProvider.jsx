import { useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useRef } from 'react';
import { useApiQuery } from '../api';
import { CalendarRetrieveResponse } from '../api/generated/schemas';
import { refreshAllResources } from '../api/queryCache';
import { getCoupleDate, getWeekKey } from './dates';
import { useClockValue } from './useClockValue';

const CalendarContext = createContext(null);

/** Returns `{ todayDate, currentWeekKey, getDateOfInstant }`, all in the couple's zone. */
export function useCalendar() {
  return use(CalendarContext);
}

function useRefreshOnNewDay(todayDate) {
  const queryClient = useQueryClient();
  const previousDate = useRef(todayDate);
  useEffect(() => {
    if (previousDate.current !== todayDate) refreshAllResources(queryClient);
    previousDate.current = todayDate;
  }, [queryClient, todayDate]);
}

export function CalendarProvider({ children }) {
  const { data: calendar } = useApiQuery({
    url: '/calendar',
    schema: CalendarRetrieveResponse,
    dependsOn: ['me'],
  });
  const todayDate = useClockValue((time) => getCoupleDate(calendar, time));
  useRefreshOnNewDay(todayDate);

  const value = useMemo(
    () => ({
      todayDate,
      currentWeekKey: getWeekKey(todayDate),
      getDateOfInstant: (instant) => getCoupleDate(calendar, instant),
    }),
    [calendar, todayDate],
  );
  return <CalendarContext value={value}>{children}</CalendarContext>;
}
