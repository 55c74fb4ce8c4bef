import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDeviceServices } from '@/context/DeviceServicesContext';
import { invalidateOperations } from '@/services/api/invalidation';
import { uploadFile } from '@/services/api/uploads';
import {
  archiveCentreService,
  type CentreLocation,
  deleteCentrePhoto,
  deleteCentreStaff,
  type ManagedCentre,
  replyToReview,
  restoreCentreService,
  type ReviewReply,
  saveCentreService,
  saveCentreStaff,
  type ServiceInput,
  setCentreCoverPhoto,
  type StaffInput,
  updateCentreAreas,
  updateCentreClosedDates,
  updateCentreHours,
  updateCentreLocation,
} from '@/types/generated';
import { getOwnCentreOptions } from '@/types/generated/@tanstack/react-query.gen';
import type { LocalFile } from '@/types/media';
import type { WeeklyHours } from '@/utils/openingHours';

export function useOwnCentre() {
  return useQuery(getOwnCentreOptions());
}

/** Every edit returns the whole centre, which replaces the cached one. */
function useCentreEdit<Input>(sendEdit: (input: Input) => Promise<{ data: ManagedCentre }>) {
  const queryClient = useQueryClient();
  const { queryKey } = getOwnCentreOptions();
  return useMutation({
    mutationFn: sendEdit,
    async onSuccess({ data: centre }) {
      // A refetch that started before the edit would overwrite it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, centre);
      void invalidateOperations(queryClient, 'getCentre');
    },
  });
}

export function useUpdateLocation() {
  return useCentreEdit((body: CentreLocation) => updateCentreLocation({ body }));
}

export function useUpdateAreas() {
  return useCentreEdit((areaIds: string[]) => updateCentreAreas({ body: { areaIds } }));
}

export function useUpdateHours() {
  return useCentreEdit((hours: WeeklyHours) => updateCentreHours({ body: { hours } }));
}

export function useUpdateClosedDates() {
  return useCentreEdit((closedDates: string[]) =>
    updateCentreClosedDates({ body: { closedDates } }),
  );
}

export function useSaveService(id: string) {
  return useCentreEdit((body: ServiceInput) =>
    saveCentreService({ path: { service_id: id }, body }),
  );
}

export function useArchiveService() {
  return useCentreEdit((id: string) => archiveCentreService({ path: { service_id: id } }));
}

export function useRestoreService() {
  return useCentreEdit((id: string) => restoreCentreService({ path: { service_id: id } }));
}

export function useSaveStaff(id: string) {
  return useCentreEdit((body: StaffInput) => saveCentreStaff({ path: { staff_id: id }, body }));
}

export function useDeleteStaff() {
  return useCentreEdit((id: string) => deleteCentreStaff({ path: { staff_id: id } }));
}

export function useUploadCentrePhoto() {
  const { uploader, fileSystem } = useDeviceServices();
  return useCentreEdit(async (file: LocalFile) => {
    try {
      return { data: await uploadFile<ManagedCentre>(uploader, '/me/centre/photos', { file }) };
    } finally {
      await fileSystem.deleteTemporaryFile(file.uri);
    }
  });
}

export function useSetCoverPhoto() {
  return useCentreEdit((id: string) => setCentreCoverPhoto({ path: { photo_id: id } }));
}

export function useDeleteCentrePhoto() {
  return useCentreEdit((id: string) => deleteCentrePhoto({ path: { photo_id: id } }));
}

export function useReplyToReview(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ReviewReply) => replyToReview({ path: { review_id: id }, body }),
    // Also after a failure, which can mean that a colleague has replied first.
    onSettled: () => void invalidateOperations(queryClient, 'listCentreReviews'),
  });
}
