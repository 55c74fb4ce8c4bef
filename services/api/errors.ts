import { onlineManager } from '@tanstack/react-query';
import { AxiosError, isAxiosError } from 'axios';

import type { ApiErrorCode } from '@/types/errors';
import type { ErrorResponse } from '@/types/generated';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** Undefined when no response arrived. */
    readonly status?: number,
    readonly fields?: ErrorResponse['fields'],
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function createResponseError(status: number, body: unknown): ApiError {
  return isErrorResponse(body)
    ? new ApiError(body.code, body.message, status, body.fields)
    : new ApiError('unexpected', `HTTP ${status} without an error body`, status);
}

export function createNetworkError(message: string): ApiError {
  return new ApiError(onlineManager.isOnline() ? 'unreachable' : 'offline', message);
}

/** Normalises whatever a query, mutation or upload rejected with. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('unexpected', String(error));
  if (error.response) return createResponseError(error.response.status, error.response.data);
  if (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT) {
    return new ApiError('timeout', error.message);
  }
  return createNetworkError(error.message);
}

/** Whether the server says that the caller may not see the resource, or no longer may. */
export function isAccessDenied(error: unknown): boolean {
  const { status } = toApiError(error);
  return status === 403 || status === 404;
}
