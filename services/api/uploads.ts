import type { Uploader, UploadRequest } from '@/types/device';

import { assertOnline, getRequestHeaders, handleResponseStatus, resolveApiUrl } from './client';
import { ApiError, createNetworkError, createResponseError } from './errors';

export type UploadOptions = Omit<UploadRequest, 'url' | 'headers' | 'file'>;

function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    // A proxy in front of the server answers with HTML.
    return undefined;
  }
}

/** Posts a file to `path`. The generated client would serialise a phone's file as JSON. */
export async function uploadFile<Result>(
  uploader: Uploader,
  path: string,
  request: UploadOptions & Pick<UploadRequest, 'file'>,
): Promise<Result> {
  assertOnline();
  const headers = getRequestHeaders();
  const { status, body } = await uploader
    .uploadFile({ ...request, url: resolveApiUrl(path), headers })
    .catch((error: unknown) => {
      throw createNetworkError(String(error));
    });
  handleResponseStatus(status, headers.Authorization);
  if (status < 300) return JSON.parse(body) as Result;

  const error = createResponseError(status, parseErrorBody(body));
  throw status === 413 && error.code === 'unexpected'
    ? new ApiError('payload_too_large', error.message, status)
    : error;
}
