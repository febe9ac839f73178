import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api';
import { EntryRepeatsListResponse } from '../../api/generated/schemas';
import { useIsScreenVisible } from '../../components';
import { useQueuedWrites } from '../../offline';

const CHIP_COUNT = 8;

export function rankRepeatTasks(tasks, now) {
  const getScore = (task) => task.scoresByUtcHour[now.getUTCHours()];
  return [...tasks]
    .sort((first, second) => getScore(second) - getScore(first))
    .slice(0, CHIP_COUNT);
}

/** The one-tap tasks. They are ranked each time the screen is shown, never under a finger. */
export function useRepeatTasks() {
  const { t } = useTranslation('logging');
  const isVisible = useIsScreenVisible();
  const { hasSyncedSince } = useQueuedWrites('entries');
  const { data, dataUpdatedAt, isLoading, refetch } = useApiQuery({
    url: '/entry-repeats',
    schema: EntryRepeatsListResponse,
  });
  // Refetching while hidden has the next ranking ready before the chips are seen again.
  const refetchAfterLogging = useEffectEvent(() => hasSyncedSince(dataUpdatedAt) && refetch());
  useEffect(() => {
    if (!isVisible) refetchAfterLogging();
  }, [isVisible]);

  const [shownTasks, setShownTasks] = useState(null);
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (wasVisible !== isVisible) setWasVisible(isVisible);
  if (data && (!shownTasks || (isVisible && !wasVisible))) {
    setShownTasks(replaceEqualDeep(shownTasks, rankRepeatTasks(data.results, new Date())));
  }

  if (shownTasks) return shownTasks;
  if (isLoading) return [];
  return t('offlineStarters', { returnObjects: true }).map((title) => ({ title }));
}
