import { useMutation, useQuery } from '@tanstack/react-query';

import { CLOCK_REFETCH_INTERVAL_MS } from '@/constants/appointments';
import {
  getBookingOptionsOptions,
  listSlotsOptions,
  requestAppointmentMutation,
} from '@/types/generated/@tanstack/react-query.gen';

import { useAppointmentCacheUpdate } from './useAppointments';

const LIVE_QUERY_OPTIONS = { staleTime: 0, meta: { persist: false } };

export function useBookingOptions(centreId: string, offerId?: string) {
  return useQuery({
    ...getBookingOptionsOptions({ path: { centre_id: centreId }, query: { offerId } }),
    ...LIVE_QUERY_OPTIONS,
  });
}

export function useSlots(serviceId: string, replacesAppointmentId?: string) {
  return useQuery({
    ...listSlotsOptions({ path: { service_id: serviceId }, query: { replacesAppointmentId } }),
    ...LIVE_QUERY_OPTIONS,
    refetchInterval: CLOCK_REFETCH_INTERVAL_MS,
  });
}

export function useRequestAppointment() {
  return useMutation({ ...requestAppointmentMutation(), ...useAppointmentCacheUpdate() });
}
