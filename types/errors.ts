import type { ErrorCode } from './generated';

/** Failures that have no error body from the server. */
type TransportErrorCode = 'offline' | 'timeout' | 'unreachable' | 'unexpected';

export type ApiErrorCode = ErrorCode | TransportErrorCode;
