import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { invalidateOperations } from '@/services/api/invalidation';
import { cursorPagination } from '@/services/api/pagination';
import type { RequestDetail } from '@/types/generated';
import {
  acceptOfferMutation,
  addRequestCentresMutation,
  cancelRequestMutation,
  countRequestsOptions,
  getRequestOptions,
  getRequestQueryKey,
  listRequestsInfiniteOptions,
} from '@/types/generated/@tanstack/react-query.gen';

import { useErrorToast } from './useErrorToast';
import { useRealtimeEvent } from './useRealtimeEvent';

export function useRequests() {
  return useInfiniteQuery({ ...listRequestsInfiniteOptions(), ...cursorPagination });
}

export function useRequest(requestId: string) {
  return useQuery(getRequestOptions({ path: { request_id: requestId } }));
}

export function useOfferedRequestCount(): number {
  return useQuery(countRequestsOptions()).data?.offeredCount ?? 0;
}

function useInvalidateRequests() {
  const queryClient = useQueryClient();
  return () => invalidateOperations(queryClient, 'listRequests', 'countRequests', 'getRequest');
}

export function useRequestEvents(): void {
  const invalidateRequests = useInvalidateRequests();
  useRealtimeEvent('offer.new', invalidateRequests);
  useRealtimeEvent('request.status', invalidateRequests);
}

/** The callbacks of a mutation that answers with the changed request. */
export function useRequestCallbacks() {
  const queryClient = useQueryClient();
  const invalidateRequests = useInvalidateRequests();
  return {
    onSuccess(request: RequestDetail) {
      queryClient.setQueryData(getRequestQueryKey({ path: { request_id: request.id } }), request);
    },
    onError: useErrorToast(),
    // Also after a failure: a conflict means that the cached request is out of date.
    onSettled: () => void invalidateRequests(),
  };
}

export function useAcceptOffer() {
  return useMutation({ ...acceptOfferMutation(), ...useRequestCallbacks() });
}

export function useCancelRequest() {
  return useMutation({ ...cancelRequestMutation(), ...useRequestCallbacks() });
}

export function useAddRequestCentres() {
  return useMutation({ ...addRequestCentresMutation(), ...useRequestCallbacks() });
}
