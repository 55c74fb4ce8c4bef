import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_REQUEST_FILE_COUNT } from '@/constants/requests';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { showToast } from '@/context/toast';
import { ApiError, toApiError } from '@/services/api/errors';
import type { LocalFile } from '@/types/media';
import type { DraftFile } from '@/types/requestDraft';
import { isLocalFile } from '@/utils/requestDraft';

import { useUploadAttachment } from './useAttachments';
import { useErrorToast } from './useErrorToast';
import { type FileSource, useFilePicker } from './useFilePicker';
import { useDraftActions } from './useRequestDraft';
import { useAccountStorage } from './useSession';

const REJECTION_STATUSES: (number | undefined)[] = [413, 415];

/** The uploads of the draft's files. One instance serves every step, so that they outlive a step. */
export function useDraftUploads() {
  const { files: localFiles } = useAccountStorage();
  const { getDraft, editDraft } = useDraftActions();
  const uploadAttachment = useUploadAttachment();
  const activeUploads = useRef(new Map<string, { result: Promise<string>; abort: () => void }>());
  /** From 0 to 1, for each file that is uploading. */
  const [progressById, setProgressById] = useState<Record<string, number | undefined>>({});

  async function removeFile(file: DraftFile): Promise<void> {
    activeUploads.current.get(file.id)?.abort();
    editDraft({ files: getDraft().files.filter(({ id }) => id !== file.id) });
    if (isLocalFile(file)) await localFiles.deleteFile(file);
  }

  async function runUpload(file: DraftFile, signal: AbortSignal): Promise<string> {
    const onProgress = (fraction?: number) =>
      setProgressById((current) => ({ ...current, [file.id]: fraction }));
    onProgress(0);
    try {
      const { id: attachmentId, kind } = await localFiles.withTemporaryFile(file, (temporaryFile) =>
        uploadAttachment(temporaryFile, { onProgress, signal }),
      );
      // The server types a file by its content, and takes audio because messages need it.
      if (kind === 'audio') throw new ApiError('unsupported_file', 'A request takes no audio', 415);
      const { files, clientId } = getDraft();
      editDraft({
        clientId,
        files: files.map((other) => (other.id === file.id ? { ...other, attachmentId } : other)),
      });
      return attachmentId;
    } catch (error) {
      if (REJECTION_STATUSES.includes(toApiError(error).status)) await removeFile(file);
      throw error;
    } finally {
      activeUploads.current.delete(file.id);
      onProgress(undefined);
    }
  }

  /** Resolves with the attachment id. Joins the file's upload if one is running. */
  function uploadFile(file: DraftFile): Promise<string> {
    const activeUpload = activeUploads.current.get(file.id);
    if (activeUpload) return activeUpload.result;
    const controller = new AbortController();
    const result = runUpload(file, controller.signal);
    activeUploads.current.set(file.id, { result, abort: () => controller.abort() });
    return result;
  }

  return { progressById, uploadFile, removeFile };
}

export type DraftUploads = ReturnType<typeof useDraftUploads>;

/** Adds picked files to the draft, and starts their uploads. */
export function useAddDraftFiles({ uploadFile }: DraftUploads) {
  const { t } = useTranslation('newRequest');
  const { fileSystem } = useDeviceServices();
  const { files: localFiles } = useAccountStorage();
  const { getDraft, editDraft } = useDraftActions();
  const pickFiles = useFilePicker();
  const showErrorToast = useErrorToast();
  const getFreeSlotCount = () => MAX_REQUEST_FILE_COUNT - getDraft().files.length;
  const showLimitToast = () =>
    showToast(t('files.limit', { limit: MAX_REQUEST_FILE_COUNT }), { tone: 'error' });

  const { mutate: startUpload } = useMutation({
    mutationFn: uploadFile,
    onError(error, { id, name }) {
      const { status } = toApiError(error);
      if (status === 415) showToast(t('files.unsupported', { name }), { tone: 'error' });
      // The upload of a removed file fails because it was aborted.
      else if (status === 413 || getDraft().files.some((file) => file.id === id)) {
        showErrorToast(error);
      }
    },
  });

  async function addFile(pickedFile: LocalFile): Promise<void> {
    if (getFreeSlotCount() === 0) {
      showLimitToast();
      return fileSystem.deleteTemporaryFile(pickedFile.uri);
    }
    const file = {
      ...(await localFiles.saveFile(pickedFile)),
      attachmentId: null,
      sourceIndex: null,
    };
    editDraft({ files: [...getDraft().files, file] });
    startUpload(file);
  }

  const addition = useMutation({
    async mutationFn(source: FileSource) {
      if (getFreeSlotCount() === 0) return showLimitToast();
      for (const file of await pickFiles(source, getFreeSlotCount())) await addFile(file);
    },
    onError: showErrorToast,
  });

  return { addFiles: addition.mutate, isAdding: addition.isPending, startUpload };
}
