import { useIsFocused } from '@react-navigation/native';
import { focusManager, useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { dropOlderPages, getMessagesOptions, refreshThread } from '@/services/api/messageCache';
import { flattenPages } from '@/services/api/pagination';
import { markMessagesReadMutation } from '@/types/generated/@tanstack/react-query.gen';
import type { ChatMessage } from '@/types/messages';
import { mergeChatMessages } from '@/utils/chatMessages';

import { useIsOnline } from './useIsOnline';
import { useOutboxMessages } from './useOutboxMessages';
import { useCurrentUser } from './useSession';

/** A thread's loaded and unsent messages, newest first. */
export function useMessages(threadId: string) {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const query = useInfiniteQuery(getMessagesOptions(threadId));
  const unsent = useOutboxMessages(threadId);
  const messages = useMemo(
    () => mergeChatMessages(query.data ? flattenPages(query.data) : [], unsent, user),
    [query.data, unsent, user],
  );
  useEffect(() => () => dropOlderPages(queryClient, threadId), [queryClient, threadId]);
  return { query, messages };
}

/** Marks incoming messages read, but only while the user can see them. */
export function useReadReceipts(threadId: string, messages: ChatMessage[]): void {
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const canSend = useIsOnline() && isScreenFocused && isAppActive;
  const { mutate } = useMutation({
    ...markMessagesReadMutation(),
    retry: 2,
    onSuccess: () => refreshThread(queryClient, threadId),
  });
  const messageId = messages.find((item) => !item.isOutgoing && item.status === 'sent')?.id;

  useEffect(() => {
    if (canSend && messageId) mutate({ path: { thread_id: threadId }, body: { messageId } });
  }, [canSend, messageId, mutate, threadId]);
}
