import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '@/context/DeviceServicesContext';
import type { Origin } from '@/types/generated';
import type { PermissionStatus } from '@/types/permissions';

const ORIGIN_STALE_TIME_MS = 5 * 60_000;

interface OriginState {
  /** Rounded to about 1 km. Null without permission or a position fix. */
  origin: Origin | null;
  /** Undefined until the permission and the position have been read. */
  status: PermissionStatus | undefined;
  /** Prompts for the location permission, and resolves with the new origin. */
  request: () => Promise<Origin | null>;
}

/** The position from which distances are measured. It is kept in memory only. */
export function useOrigin(): OriginState {
  const { location } = useDeviceServices();
  const { data, refetch } = useQuery({
    queryKey: ['origin'],
    async queryFn() {
      const status = await location.getPermission();
      const coordinates = await location.getCoordinates();
      const origin = coordinates && { lat: coordinates.latitude, lng: coordinates.longitude };
      return { status, origin };
    },
    networkMode: 'always',
    staleTime: ORIGIN_STALE_TIME_MS,
    // The user may have changed the permission in the system settings.
    refetchOnWindowFocus: 'always',
    meta: { persist: false },
  });

  async function request() {
    await location.requestPermission();
    return (await refetch()).data?.origin ?? null;
  }

  return { origin: data?.origin ?? null, status: data?.status, request };
}
