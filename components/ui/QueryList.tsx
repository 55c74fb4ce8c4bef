import { FlashList } from '@shopify/flash-list';
import type { InfiniteData } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/dimensions';

import { Stack } from './Layout';
import { QueryFallback, type QueryState, RefreshErrorNotice } from './QueryView';
import { useContentPadding, useRefreshControl } from './ScrollContent';
import { SkeletonList } from './Skeleton';

/** The share of the list's height in which an empty or error state is centred. */
const FALLBACK_HEIGHT_RATIO = 0.8;
const JOIN_RUNNING_FETCH = { cancelRefetch: false };

interface QueryListProps<Item> {
  query: QueryState<InfiniteData<{ items: Item[] }>> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
  };
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement;
  empty: ReactElement;
  skeleton?: ReactNode;
  /** Scrolls with the items and stays mounted in every state. */
  header?: ReactNode;
  gap?: number;
}

/** A virtualised list over a cursor-paginated query, with every loading and failure state. */
export function QueryList<Item extends { id: string | number }>({
  query,
  renderItem,
  empty,
  skeleton,
  header,
  gap = spacing.md,
}: QueryListProps<Item>) {
  const [listHeight, setListHeight] = useState(0);
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(() => query.refetch());
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  async function fetchNextPage() {
    if (!query.hasNextPage) return;
    // The list reports its end only once. During a refetch, the first call only waits for it.
    if (query.isFetching && !query.isFetchingNextPage)
      await query.fetchNextPage(JOIN_RUNNING_FETCH);
    await query.fetchNextPage(JOIN_RUNNING_FETCH);
  }

  return (
    <View style={styles.list} onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}>
      <FlashList
        tabIndex={0}
        data={items}
        keyExtractor={(item) => String(item.id)}
        renderItem={({ item, index }) => (
          <View style={{ paddingBottom: gap }}>{renderItem(item, index, items)}</View>
        )}
        ListHeaderComponent={
          header || query.isError ? (
            <Stack style={styles.header}>
              {header}
              <RefreshErrorNotice query={query} />
            </Stack>
          ) : null
        }
        ListEmptyComponent={
          <View style={!header && { minHeight: listHeight * FALLBACK_HEIGHT_RATIO }}>
            {query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
          </View>
        }
        ListFooterComponent={
          query.isFetchingNextPage ? <SkeletonList count={1} lineCount={0} /> : null
        }
        onEndReached={fetchNextPage}
        refreshControl={refreshControl}
        // New items arrive at the top, where anchoring would keep them out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentPadding}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingBottom: spacing.md },
});
