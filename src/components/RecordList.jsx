import { FlashList } from '@shopify/flash-list';
import { use, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadNextPage } from '../api/useApiQuery';
import { spacing } from '../theme';
import { QueryStateView } from './QueryStateView';
import { HasLayoutContext } from './ScreenContext';
import { ScrollContent, ScrollInsetContext } from './ScrollContent';

// Without a layout every row measures zero, and FlashList then renders them all.
const MAX_UNMEASURED_RECORD_COUNT = 30;
// About three rows beyond each edge. Each further row makes the list slower to open.
const DRAW_DISTANCE = 160;

function RowGap() {
  return <View style={styles.gap} />;
}

/**
 * A virtualized list of `records` below `header`, which loads further pages of `query`. Without
 * records it shows the query's loading, offline or error state, or else `emptyView`.
 */
export function RecordList({ query, records, renderRecord, header, emptyView, ...listProps }) {
  const paddingBottom = use(ScrollInsetContext);
  const hasLayout = use(HasLayoutContext);
  const renderItem = useCallback(({ item }) => renderRecord(item), [renderRecord]);

  if (!hasLayout && records.length > MAX_UNMEASURED_RECORD_COUNT) return null;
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
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(record) => record.id}
      renderItem={renderItem}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      onEndReached={() => hasLayout && loadNextPage(query)}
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
