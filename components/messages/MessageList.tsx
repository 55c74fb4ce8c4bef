import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { shadows } from '@/constants/palette';
import type { useMessages } from '@/hooks/useMessages';

import { MessageRow } from './MessageRow';
import { MessageSkeleton } from './MessageSkeleton';

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_DISTANCE = 160;
/** In viewport heights. Every mounted row renders again when a message arrives. */
const WINDOW_SIZE = 7;

interface MessageListProps extends ReturnType<typeof useMessages> {
  threadId: string;
  onReport?: (messageId: string) => void;
}

/** Inverted, so that it opens at the newest message and older pages do not move the view. */
export function MessageList({ threadId, query, messages, onReport }: MessageListProps) {
  const { t } = useTranslation('messages');
  const listRef = useRef<FlatList>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const showLatest = () => listRef.current?.scrollToOffset({ offset: 0 });
  const loadOlder = () => void query.fetchNextPage({ cancelRefetch: false });

  const newestPendingKey = messages[0]?.status === 'pending' ? messages[0].key : undefined;
  useEffect(() => {
    if (newestPendingKey) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestPendingKey]);

  return (
    <View style={styles.list}>
      <FlatList
        inverted
        ref={listRef}
        data={messages}
        renderItem={({ item, index }) => (
          <MessageRow
            threadId={threadId}
            message={item}
            previousSentAt={messages[index + 1]?.sentAt}
            onReport={onReport}
          />
        )}
        ListFooterComponent={
          query.isFetchingNextPage && !query.isPaused ? (
            <MessageSkeleton count={1} />
          ) : query.hasNextPage ? (
            <Button variant="text" size="small" label={t('thread.loadOlder')} onPress={loadOlder} />
          ) : null
        }
        onEndReached={() => query.hasNextPage && !query.isFetchNextPageError && loadOlder()}
        onScroll={(event) => setIsScrolledBack(event.nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
        scrollEventThrottle={100}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_DISTANCE,
        }}
        initialNumToRender={15}
        windowSize={WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <View style={styles.latestButton}>
          <IconButton
            icon="chevron-down"
            variant="surface"
            label={t('thread.showLatest')}
            onPress={showLatest}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  latestButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
