import { FlashList } from '@shopify/flash-list';
import { use, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadNextPage } from '../api/useApiQuery';
import { spacing } from '../theme';
import { QueryStateView } from './QueryStateView';
import { useIsScreenFocused } from './ScreenContext';
import { ScrollContent, ScrollInsetContext } from './ScrollContent';

// On a hidden screen every row can measure zero, and FlashList then renders them all. A longer
// list is unmounted there, and returns at the same row.
const MAX_HIDDEN_RECORD_COUNT = 30;

function RowGap() {
  return <View style={styles.gap} />;
}

/**
 * A virtualized list of `records` below `header`, which loads further pages of `query`. Without
 * records it shows the query's loading, offline or error state, or else `emptyView`.
 */
export function RecordList({ query, records, renderRecord, header, emptyView, ...listProps }) {
  const paddingBottom = use(ScrollInsetContext);
  const isFocused = useIsScreenFocused();
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const renderItem = useCallback(({ item }) => renderRecord(item), [renderRecord]);

  if (!isFocused && records.length > MAX_HIDDEN_RECORD_COUNT) return null;
  if (records.length === 0) {
    return (
      <ScrollContent>
        {header}
        <QueryStateView query={query}>{emptyView}</QueryStateView>
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={records}
      initialScrollIndex={Math.min(firstVisibleIndex, records.length - 1) || undefined}
      onViewableItemsChanged={({ viewableItems }) =>
        setFirstVisibleIndex(viewableItems[0]?.index ?? 0)
      }
      keyExtractor={(record) => record.id}
      renderItem={renderItem}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      onEndReached={() => isFocused && loadNextPage(query)}
      // Anchoring would leave a new first record above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingTop: spacing.xs,
        paddingBottom,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
