import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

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

function getSlotsOptions(serviceId: string, replacesAppointmentId?: string) {
  return {
    ...listSlotsOptions({ path: { service_id: serviceId }, query: { replacesAppointmentId } }),
    ...LIVE_QUERY_OPTIONS,
    refetchInterval: CLOCK_REFETCH_INTERVAL_MS,
  };
}

export function useSlots(serviceId: string, replacesAppointmentId?: string) {
  return useQuery(getSlotsOptions(serviceId, replacesAppointmentId));
}

/** Loads a service's slots before the time step mounts. */
export function usePrefetchSlots(serviceId?: string, replacesAppointmentId?: string): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (serviceId)
      void queryClient.prefetchQuery(getSlotsOptions(serviceId, replacesAppointmentId));
  }, [queryClient, replacesAppointmentId, serviceId]);
}

export function useRequestAppointment() {
  return useMutation({ ...requestAppointmentMutation(), ...useAppointmentCacheUpdate() });
}
