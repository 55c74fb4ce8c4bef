import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { CLOCK_REFETCH_INTERVAL_MS } from '@/constants/appointments';
import { invalidateOperations } from '@/services/api/invalidation';
import { cursorPagination, flattenPages } from '@/services/api/pagination';
import type { AppointmentSegment, AppointmentView } from '@/types/generated';
import {
  cancelAppointmentMutation,
  createReviewMutation,
  getAppointmentOptions,
  getAppointmentQueryKey,
  listAppointmentsInfiniteOptions,
} from '@/types/generated/@tanstack/react-query.gen';

import { useRealtimeEvent } from './useRealtimeEvent';

const LIST_OPERATIONS = [
  'listAppointments',
  'listDayAppointments',
  'listAwaitingAppointments',
] as const;

export function useAppointments(segment: AppointmentSegment) {
  return useInfiniteQuery({
    ...listAppointmentsInfiniteOptions({ query: { segment } }),
    ...cursorPagination,
  });
}

function findListedAppointment(queryClient: QueryClient, appointmentId: string) {
  return LIST_OPERATIONS.flatMap((_id) =>
    queryClient.getQueriesData<InfiniteData<{ items: AppointmentView[] }>>({
      queryKey: [{ _id, _infinite: true }],
    }),
  )
    .flatMap(([, list]) => (list ? flattenPages(list) : []))
    .find(({ id }) => id === appointmentId);
}

/** Starts from a cached list's copy, so that a listed appointment opens at once, and offline. */
export function useAppointment(appointmentId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    ...getAppointmentOptions({ path: { appointment_id: appointmentId } }),
    initialData: () => findListedAppointment(queryClient, appointmentId),
    initialDataUpdatedAt: 0,
    refetchInterval: CLOCK_REFETCH_INTERVAL_MS,
  });
}

function invalidateAppointments(queryClient: QueryClient): void {
  void invalidateOperations(
    queryClient,
    ...LIST_OPERATIONS,
    'getAppointment',
    'getCalendarWeek',
    'countAwaitingAppointments',
    'listSlots',
    'getBookingOptions',
    // An accepted request offers Book only while it has no appointment.
    'getRequest',
  );
}

/** Callbacks for a mutation that returns the changed appointment. A refusal refetches too. */
export function useAppointmentCacheUpdate() {
  const queryClient = useQueryClient();
  return {
    onSettled(appointment: AppointmentView | undefined) {
      if (appointment) {
        const queryKey = getAppointmentQueryKey({ path: { appointment_id: appointment.id } });
        queryClient.setQueryData(queryKey, appointment);
      }
      invalidateAppointments(queryClient);
    },
  };
}

export function useAppointmentEvents(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('appointment.status', () => invalidateAppointments(queryClient));
}

export function useCancelAppointment() {
  return useMutation({ ...cancelAppointmentMutation(), ...useAppointmentCacheUpdate() });
}

export function useCreateReview() {
  const queryClient = useQueryClient();
  return useMutation({
    ...createReviewMutation(),
    ...useAppointmentCacheUpdate(),
    onSuccess: () => void invalidateOperations(queryClient, 'getCentre', 'listCentreReviews'),
  });
}
