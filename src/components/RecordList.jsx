import { FlashList } from '@shopify/flash-list';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadNextPage } from '../api/useApiQuery';
import { spacing } from '../theme';
import { QueryStateView } from './QueryStateView';
import { ScrollContent, ScrollInsetContext } from './ScrollContent';

function RowGap() {
  return <View style={styles.gap} />;
}

/**
 * A virtualized list of `records` below `header`, which loads further pages of `query`. Without
 * records it shows the query's loading, offline or error state, or else `emptyView`.
 */
export function RecordList({ query, records, renderRecord, header, emptyView, ...listProps }) {
  const paddingBottom = use(ScrollInsetContext);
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
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => renderRecord(item)}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      onEndReached={() => loadNextPage(query)}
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
