import type { QueryClient } from '@tanstack/react-query';

import type { ThreadMessage } from '@/types/generated';
import { listMessagesInfiniteOptions } from '@/types/generated/@tanstack/react-query.gen';

import { invalidateOperations } from './invalidation';
import { cursorPagination } from './pagination';

const PAGE_SIZE = 30;

export function getMessagesOptions(threadId: string) {
  const path = { thread_id: threadId };
  return {
    ...listMessagesInfiniteOptions({ path, query: { limit: PAGE_SIZE } }),
    ...cursorPagination,
    initialPageParam: { path },
  };
}

/** Refetches a thread's messages, the thread list and the tab badge. */
export async function refreshThread(queryClient: QueryClient, threadId: string): Promise<void> {
  const { queryKey } = getMessagesOptions(threadId);
  // Invalidation alone would join a first fetch that started before the change.
  await queryClient.cancelQueries({ queryKey });
  await Promise.all([
    queryClient.invalidateQueries({ queryKey }),
    invalidateOperations(queryClient, 'listThreads', 'countUnreadThreads'),
  ]);
}

/** Puts an acknowledged message in the cache, without waiting for the refetch. */
export async function cacheSentMessage(
  queryClient: QueryClient,
  message: ThreadMessage,
): Promise<void> {
  const { queryKey } = getMessagesOptions(message.threadId);
  // A fetch that started before the message was stored would remove it again.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (data) => {
    const [firstPage, ...olderPages] = data?.pages ?? [];
    const isCached = data?.pages.some((page) => page.items.some(({ id }) => id === message.id));
    if (!data || !firstPage || isCached) return data;
    const items = [message, ...firstPage.items];
    return { ...data, pages: [{ ...firstPage, items }, ...olderPages] };
  });
  void refreshThread(queryClient, message.threadId);
}

/** A refetch loads every cached page, so a thread that was scrolled far would reopen slowly. */
export function dropOlderPages(queryClient: QueryClient, threadId: string): void {
  const { queryKey } = getMessagesOptions(threadId);
  const data = queryClient.getQueryData(queryKey);
  if (!data || data.pages.length < 2) return;
  const firstPage = { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
  queryClient.setQueryData(queryKey, firstPage);
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
}

export function isThreadOpen(queryClient: QueryClient, threadId: string): boolean {
  const { queryKey } = getMessagesOptions(threadId);
  return queryClient.getQueryCache().find({ queryKey, type: 'active' }) !== undefined;
}
