import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/context/DeviceServicesContext';
import { showToast } from '@/context/toast';
import { toApiError } from '@/services/api/errors';
import { invalidateOperations } from '@/services/api/invalidation';
import { copyRequestAttachments, createRequest, type RequestDetail } from '@/types/generated';
import type { RequestDraft } from '@/types/requestDraft';
import { getRecipients, isLocalFile } from '@/utils/requestDraft';

import type { DraftUploads } from './useDraftFiles';
import { useDraftActions } from './useRequestDraft';
import { useRequestCallbacks } from './useRequests';

/** Copies are made when sending, because the server would purge those of an old draft. */
async function copySourceFiles({ sourceRequestId, files }: RequestDraft): Promise<string[]> {
  if (sourceRequestId === null || files.every(isLocalFile)) return [];
  const { data: copies } = await copyRequestAttachments({ path: { request_id: sourceRequestId } });
  return copies
    .filter((_, index) => files.some((file) => file.sourceIndex === index))
    .map(({ id }) => id);
}

/** Sends the draft, and deletes it once the server has answered. A failure keeps it. */
export function useSendRequest(uploads: DraftUploads, onSent: (request: RequestDetail) => void) {
  const { t } = useTranslation('newRequest');
  const queryClient = useQueryClient();
  const { createUuid } = useDeviceServices();
  const { getDraft, editDraft, resetDraft } = useDraftActions();
  const callbacks = useRequestCallbacks();

  async function postDraft(): Promise<RequestDetail> {
    const draft = getDraft();
    if (draft.areaId === null) throw new Error('The draft has no areaId');
    const clientId = draft.clientId ?? createUuid();
    editDraft({ clientId });
    const uploadedIds = await Promise.all(
      draft.files.filter(isLocalFile).map((file) => file.attachmentId ?? uploads.uploadFile(file)),
    );
    const body = {
      clientId,
      complaint: draft.complaint,
      areaId: draft.areaId,
      suggestedAreas: draft.suggestions,
      attachmentIds: [...(await copySourceFiles(draft)), ...uploadedIds],
      centreIds: getRecipients(draft).map(({ id }) => id),
    };
    return (await createRequest({ body })).data;
  }

  /** The server purges a file that stays unattached for 24 hours. */
  function reuploadAndPost(error: unknown): Promise<RequestDetail> {
    if (toApiError(error).code !== 'attachment_unavailable') throw error;
    const { files, clientId } = getDraft();
    editDraft({
      clientId,
      files: files.map((file) => (isLocalFile(file) ? { ...file, attachmentId: null } : file)),
    });
    return postDraft();
  }

  return useMutation({
    ...callbacks,
    mutationFn: () => postDraft().catch(reuploadAndPost),
    onSuccess(request) {
      callbacks.onSuccess(request);
      onSent(request);
      void resetDraft();
    },
    onError(error) {
      const { fields } = toApiError(error);
      const { centres } = getDraft();
      const unavailable = centres.filter(({ id }) => fields?.[`centreIds.${id}`]);
      if (unavailable.length === 0) return callbacks.onError(error);
      editDraft({
        step: 'centres',
        centres: centres.filter((centre) => !unavailable.includes(centre)),
      });
      const names = unavailable.map(({ name }) => name).join(', ');
      showToast(t('centres.unavailable', { names }), { tone: 'error' });
      void invalidateOperations(queryClient, 'searchCentres');
    },
  });
}
