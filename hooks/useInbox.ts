import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { invalidateOperations } from '@/services/api/invalidation';
import { cursorPagination, flattenPages } from '@/services/api/pagination';
import {
  getInboxRequest,
  type InboxDetail,
  type InboxItem,
  type InboxSegment,
  type ListInboxResponse,
} from '@/types/generated';
import {
  countInboxOptions,
  declineRequestMutation,
  getInboxRequestQueryKey,
  listInboxInfiniteOptions,
  sendOfferMutation,
  withdrawOfferMutation,
} from '@/types/generated/@tanstack/react-query.gen';

import { useErrorToast } from './useErrorToast';
import { useRealtimeEvent } from './useRealtimeEvent';

export function useInbox(segment: InboxSegment) {
  return useInfiniteQuery({
    ...listInboxInfiniteOptions({ query: { segment } }),
    ...cursorPagination,
  });
}

export function useInboxCounts() {
  return useQuery(countInboxOptions()).data;
}

export function useNewRequestCount(): number {
  return useInboxCounts()?.newCount ?? 0;
}

export function useInboxRequest(requestId: string) {
  const path = { request_id: requestId };
  return useQuery({
    queryKey: getInboxRequestQueryKey({ path }),
    async queryFn({ client, queryKey, signal }): Promise<InboxDetail> {
      const refresh = client.getQueryData(queryKey) !== undefined;
      return (await getInboxRequest({ path, query: { refresh }, signal })).data;
    },
    // The server logs each opening for the patient, and the centre's access can end at any time.
    gcTime: 0,
    meta: { persist: false },
  });
}

/** The request's row in the most recently fetched segment that has it, which exists offline too. */
export function useListedInboxRequest(requestId: string): InboxItem | undefined {
  const queryClient = useQueryClient();
  const getUpdatedAt = (queryKey: QueryKey) =>
    queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  return queryClient
    .getQueriesData<InfiniteData<ListInboxResponse>>({ queryKey: [{ _id: 'listInbox' }] })
    .sort(([a], [b]) => getUpdatedAt(b) - getUpdatedAt(a))
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(({ id }) => id === requestId);
}

function useInvalidateInbox() {
  const queryClient = useQueryClient();
  return (requestId: string) =>
    Promise.all([
      invalidateOperations(queryClient, 'listInbox', 'countInbox'),
      queryClient.invalidateQueries({
        queryKey: getInboxRequestQueryKey({ path: { request_id: requestId } }),
      }),
    ]);
}

export function useInboxEvents(): void {
  const invalidateInbox = useInvalidateInbox();
  useRealtimeEvent('request.new', ({ requestId }) => invalidateInbox(requestId));
  useRealtimeEvent('request.status', ({ requestId }) => invalidateInbox(requestId));
}

/** The callbacks of a mutation that answers with the changed request. `onDone` follows success. */
function useInboxCallbacks(requestId: string, onDone: () => void) {
  const queryClient = useQueryClient();
  const invalidateInbox = useInvalidateInbox();
  return {
    onSuccess(request: InboxDetail) {
      const queryKey = getInboxRequestQueryKey({ path: { request_id: requestId } });
      queryClient.setQueryData(queryKey, request);
      onDone();
    },
    onError: useErrorToast(),
    // Also after a failure: a conflict means that the cached request is out of date.
    onSettled: () => void invalidateInbox(requestId),
  };
}

export function useSendOffer(requestId: string, onDone: () => void) {
  return useMutation({ ...sendOfferMutation(), ...useInboxCallbacks(requestId, onDone) });
}

export function useWithdrawOffer(requestId: string, onDone: () => void) {
  return useMutation({ ...withdrawOfferMutation(), ...useInboxCallbacks(requestId, onDone) });
}

export function useDeclineRequest(requestId: string, onDone: () => void) {
  return useMutation({ ...declineRequestMutation(), ...useInboxCallbacks(requestId, onDone) });
}
