import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { invalidateOperations } from '@/services/api/invalidation';
import { cursorPagination } from '@/services/api/pagination';
import {
  countUnreadNotificationsOptions,
  listNotificationsInfiniteOptions,
  markNotificationsReadMutation,
} from '@/types/generated/@tanstack/react-query.gen';

export function useNotificationList() {
  // The list is always refetched on opening: its texts depend on the current language.
  return useInfiniteQuery({
    ...listNotificationsInfiniteOptions(),
    ...cursorPagination,
    staleTime: 0,
  });
}

export function useUnreadNotificationCount(): number {
  return useQuery(countUnreadNotificationsOptions()).data?.count ?? 0;
}

export function useInvalidateNotifications() {
  const queryClient = useQueryClient();
  return useCallback(
    () => invalidateOperations(queryClient, 'listNotifications', 'countUnreadNotifications'),
    [queryClient],
  );
}

export function useMarkNotificationsRead() {
  return useMutation({
    ...markNotificationsReadMutation(),
    onSuccess: useInvalidateNotifications(),
  });
}
