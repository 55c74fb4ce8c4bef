import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { invalidateOperations } from '@/services/api/invalidation';
import { refreshThread } from '@/services/api/messageCache';
import { cursorPagination, flattenPages } from '@/services/api/pagination';
import { blockThread, unblockThread } from '@/types/generated';
import {
  countUnreadThreadsOptions,
  getThreadOptions,
  listThreadsInfiniteOptions,
} from '@/types/generated/@tanstack/react-query.gen';

import { useReportUnsyncedRecords } from './useUnsyncedRecords';
import { useErrorToast } from './useErrorToast';
import { useOutboxThreadIds } from './useOutboxMessages';
import { useRealtimeEvent } from './useRealtimeEvent';

export function useThreads() {
  return useInfiniteQuery({ ...listThreadsInfiniteOptions(), ...cursorPagination });
}

export function useThread(threadId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    ...getThreadOptions({ path: { thread_id: threadId } }),
    // The list's row lets a thread open at once, and offline too.
    initialData() {
      const list = queryClient.getQueryData(listThreadsInfiniteOptions().queryKey);
      return list && flattenPages(list).find((thread) => thread.id === threadId);
    },
    initialDataUpdatedAt: () =>
      queryClient.getQueryState(listThreadsInfiniteOptions().queryKey)?.dataUpdatedAt,
  });
}

export function useUnreadThreadCount(): number {
  return useQuery(countUnreadThreadsOptions()).data?.count ?? 0;
}

/** The mutation's variable is true to block, and false to unblock. */
export function useSetThreadBlock(threadId: string) {
  const queryClient = useQueryClient();
  const options = { path: { thread_id: threadId } };
  return useMutation({
    mutationFn: (isBlocked: boolean) => (isBlocked ? blockThread : unblockThread)(options),
    onSuccess({ data }) {
      queryClient.setQueryData(getThreadOptions(options).queryKey, data);
      void invalidateOperations(queryClient, 'listThreads');
    },
    onError: useErrorToast(),
  });
}

/** Keeps threads current, and tells sign-out about unsent messages. Mounted once per session. */
export function useThreadSync(): void {
  const queryClient = useQueryClient();
  useReportUnsyncedRecords(useOutboxThreadIds().length > 0);
  useRealtimeEvent('message.new', ({ threadId }) => refreshThread(queryClient, threadId));
  useRealtimeEvent('message.read', ({ threadId }) => refreshThread(queryClient, threadId));
  useRealtimeEvent('thread.status', () =>
    invalidateOperations(queryClient, 'getThread', 'listThreads'),
  );
}
