import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { cursorPagination } from '@/services/api/pagination';
import {
  countUnreadNotificationsOptions,
  countUnreadNotificationsQueryKey,
  listNotificationsInfiniteOptions,
  listNotificationsQueryKey,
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
    () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: listNotificationsQueryKey() }),
        queryClient.invalidateQueries({ queryKey: countUnreadNotificationsQueryKey() }),
      ]),
    [queryClient],
  );
}

export function useMarkNotificationsRead() {
  return useMutation({
    ...markNotificationsReadMutation(),
    onSuccess: useInvalidateNotifications(),
  });
}
