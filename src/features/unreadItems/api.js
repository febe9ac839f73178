import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useApiMutation, useApiQuery } from '../../api';
import { UnreadItemsListResponse } from '../../api/generated/schemas';
import { useIsForeground, useIsOnline } from '../../offline';
import { UNREAD_KINDS } from './kinds';

const NO_ITEMS = [];

/** What awaits the viewer, most important first: `[{ id, kind, itemId, createdAt }]`. */
export function useUnreadItems() {
  const { data } = useApiQuery({ url: '/unread-items', schema: UnreadItemsListResponse });
  return data?.results ?? NO_ITEMS;
}

/** The set of route names and tab keys that hold an unread item. */
export function useUnreadDestinations() {
  const items = useUnreadItems();
  return useMemo(
    () => new Set(items.flatMap((item) => UNREAD_KINDS[item.kind].destinations)),
    [items],
  );
}

/** The ids of the `kind` records that were unread at any time since the caller mounted. */
export function useRetainedUnreadIds(kind) {
  const [itemIds, setItemIds] = useState([]);
  const newItemIds = useUnreadItems()
    .filter((item) => item.kind === kind && !itemIds.includes(item.itemId))
    .map((item) => item.itemId);
  if (newItemIds.length > 0) setItemIds([...newItemIds, ...itemIds]);
  return itemIds;
}

/** While the screen is visible, marks the record `itemId`, or every item of `kinds`, as seen. */
export function useMarkSeen({ itemId, kinds = [] }) {
  const isForeground = useIsForeground();
  const canMark = useIsOnline() && isForeground;
  const joinedItemIds = useUnreadItems()
    .filter((item) => item.itemId === itemId || kinds.includes(item.kind))
    .map((item) => item.itemId)
    .join();
  const { mutate: markSeen } = useApiMutation({
    buildRequest: (data) => ({ method: 'post', url: '/unread-items/mark-seen', data }),
    changes: ['unread-items'],
    showsErrors: false,
  });

  useFocusEffect(
    useCallback(() => {
      if (canMark && joinedItemIds) markSeen({ itemIds: joinedItemIds.split(',') });
    }, [canMark, joinedItemIds, markSeen]),
  );
}
