import { useMutation, useQuery } from '@tanstack/react-query';

import { clockRefetchIntervalMs } from '@/constants/appointments';
import {
  getBookingOptionsOptions,
  listSlotsOptions,
  requestAppointmentMutation,
} from '@/types/generated/@tanstack/react-query.gen';

import { useAppointmentCacheUpdate } from './useAppointments';

const liveQueryOptions = { staleTime: 0, meta: { persist: false } };

export function useBookingOptions(centreId: string, offerId?: string) {
  return useQuery({
    ...getBookingOptionsOptions({ path: { centre_id: centreId }, query: { offerId } }),
    ...liveQueryOptions,
  });
}

export function useSlots(serviceId: string, replacesAppointmentId?: string) {
  return useQuery({
    ...listSlotsOptions({ path: { service_id: serviceId }, query: { replacesAppointmentId } }),
    ...liveQueryOptions,
    refetchInterval: clockRefetchIntervalMs,
  });
}

export function useRequestAppointment() {
  return useMutation({ ...requestAppointmentMutation(), ...useAppointmentCacheUpdate() });
}
