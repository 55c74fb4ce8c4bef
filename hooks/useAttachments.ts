import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { useDeviceServices } from '@/context/DeviceServicesContext';
import { resolveApiUrl } from '@/services/api/client';
import { uploadFile, type UploadOptions } from '@/services/api/uploads';
import { type AttachmentSummary, getAttachmentLink } from '@/types/generated';
import { getAttachmentLinkOptions } from '@/types/generated/@tanstack/react-query.gen';
import type { LocalFile } from '@/types/media';

import { useErrorToast } from './useErrorToast';

/** A signed link lasts 5 minutes. The remaining minute covers the download. */
const LINK_STALE_TIME_MS = 4 * 60_000;

export function useUploadAttachment() {
  const { uploader } = useDeviceServices();
  return useCallback(
    (file: LocalFile, options?: UploadOptions) =>
      uploadFile<AttachmentSummary>(uploader, '/attachments', { ...options, file }),
    [uploader],
  );
}

/** Always requests a new signed link, for a download or a playback that starts now. */
export async function fetchAttachmentUrl(attachmentId: string): Promise<string> {
  const { data } = await getAttachmentLink({ path: { attachment_id: attachmentId } });
  return resolveApiUrl(data.url);
}

/** A signed link for an image. Pass `onLoadError` to the image: it renews an expired link. */
export function useAttachmentLink(attachmentId: string) {
  const [failedUrl, setFailedUrl] = useState<string>();
  const link = useQuery({
    ...getAttachmentLinkOptions({ path: { attachment_id: attachmentId } }),
    select: ({ url }) => resolveApiUrl(url),
    staleTime: LINK_STALE_TIME_MS,
    // Each link that a centre requests is an entry in the patient's access log.
    refetchOnWindowFocus: false,
    meta: { persist: false },
  });
  const isRenewing = link.isStale && link.isFetching && !link.isFetchedAfterMount;
  const url = isRenewing || link.data === failedUrl ? undefined : link.data;

  return {
    url,
    hasFailed: url === undefined && !link.isFetching,
    onLoadError() {
      setFailedUrl(link.data);
      if (link.isStale) void link.refetch();
    },
    async retry() {
      await link.refetch();
      setFailedUrl(undefined);
    },
  };
}

/** Downloads a document and hands it to the system's viewer. */
export function useOpenDocument() {
  const { fileViewer } = useDeviceServices();
  return useMutation({
    async mutationFn({ id, fileName, mime }: Pick<AttachmentSummary, 'id' | 'fileName' | 'mime'>) {
      await fileViewer.openRemoteFile({ url: await fetchAttachmentUrl(id), name: fileName, mime });
    },
    onError: useErrorToast(),
  });
}
