import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CLOCK_REFETCH_INTERVAL_MS } from '@/constants/appointments';
import { showToast } from '@/context/toast';
import { cursorPagination } from '@/services/api/pagination';
import {
  cancelAppointment,
  completeAppointment,
  confirmAppointment,
  declineAppointment,
  markNoShow,
} from '@/types/generated';
import {
  countAwaitingAppointmentsOptions,
  getCalendarWeekOptions,
  listAwaitingAppointmentsInfiniteOptions,
  listDayAppointmentsInfiniteOptions,
} from '@/types/generated/@tanstack/react-query.gen';
import { formatIsoDate } from '@/utils/dates';

import { useAppointmentCacheUpdate } from './useAppointments';

export type StaffDecision =
  | { action: 'confirm' | 'complete' | 'mark_no_show' }
  | { action: 'decline' | 'cancel'; reason: string };

/** The week that contains `date`. Without one, the centre's current week. */
export function useCalendarWeek(date?: string) {
  return useQuery({
    ...getCalendarWeekOptions({ query: { date } }),
    refetchInterval: CLOCK_REFETCH_INTERVAL_MS,
  });
}

function getDayOptions(date: string) {
  return {
    ...listDayAppointmentsInfiniteOptions({ query: { date } }),
    ...cursorPagination,
    initialPageParam: { query: { date } },
    refetchInterval: CLOCK_REFETCH_INTERVAL_MS,
  };
}

export function useDayAppointments(date: string) {
  return useInfiniteQuery(getDayOptions(date));
}

/** Loads the device's date, which is nearly always the centre's too, in parallel with the week. */
export function usePrefetchToday(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    void queryClient.prefetchInfiniteQuery(getDayOptions(formatIsoDate(new Date())));
  }, [queryClient]);
}

export function useAwaitingAppointments() {
  return useInfiniteQuery({ ...listAwaitingAppointmentsInfiniteOptions(), ...cursorPagination });
}

export function useAwaitingAppointmentCount(): number {
  return useQuery(countAwaitingAppointmentsOptions()).data?.count ?? 0;
}

function sendDecision(appointmentId: string, decision: StaffDecision) {
  const path = { appointment_id: appointmentId };
  switch (decision.action) {
    case 'confirm':
      return confirmAppointment({ path });
    case 'decline':
      return declineAppointment({ path, body: { reason: decision.reason } });
    case 'cancel':
      return cancelAppointment({ path, body: { reason: decision.reason } });
    case 'complete':
      return completeAppointment({ path });
    case 'mark_no_show':
      return markNoShow({ path });
  }
}

export function useStaffDecision(appointmentId: string) {
  const { t } = useTranslation('calendar');
  return useMutation({
    mutationFn: async (decision: StaffDecision) =>
      (await sendDecision(appointmentId, decision)).data,
    onSuccess: (_, { action }) => showToast(t(`${action}.done`), { tone: 'success' }),
    ...useAppointmentCacheUpdate(),
  });
}
