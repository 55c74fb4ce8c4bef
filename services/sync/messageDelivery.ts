import { ApiError, toApiError } from '@/services/api/errors';
import type { RealtimeClient } from '@/services/realtime/realtimeClient';
import type { ApiErrorCode } from '@/types/errors';
import { createMessage, type MessageSendFrame, type ThreadMessage } from '@/types/generated';
import type { OutboxMessage } from '@/types/messages';
import { getBackoffDelay } from '@/utils/backoff';

const ATTEMPT_COUNT = 3;
const ACK_TIMEOUT_MS = 3_000;

const TRANSIENT_CODES: (ApiErrorCode | undefined)[] = [
  'offline',
  'timeout',
  'unreachable',
  'unexpected',
  'unauthorized',
  'internal_error',
  'service_unavailable',
];

export type MessageSocket = Pick<RealtimeClient, 'send' | 'subscribe'>;

/** Whether the same message may succeed later without the user changing anything. */
export function isTransient(code: ApiErrorCode | undefined): boolean {
  return TRANSIENT_CODES.includes(code);
}

function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new ApiError('offline', 'Delivery was interrupted');
}

/**
 * Resolves with the first value that `listen` reports, or with undefined after `timeoutMs` or an
 * abort. `listen` returns its unsubscriber.
 */
function waitForResult<Result>(
  timeoutMs: number,
  signal: AbortSignal,
  listen?: (report: (result: Result) => void) => () => void,
): Promise<Result | undefined> {
  return new Promise((resolve) => {
    const stopWaiting = () => settle(undefined);
    const timer = setTimeout(stopWaiting, timeoutMs);
    const unsubscribe = listen?.(settle);
    signal.addEventListener('abort', stopWaiting);

    function settle(result: Result | undefined): void {
      clearTimeout(timer);
      unsubscribe?.();
      signal.removeEventListener('abort', stopWaiting);
      resolve(result);
    }
  });
}

function attemptSocketSend(socket: MessageSocket, frame: MessageSendFrame, signal: AbortSignal) {
  const answer = waitForResult<ThreadMessage | ApiError>(ACK_TIMEOUT_MS, signal, (report) =>
    socket.subscribe((event) => {
      // A socket that connects during the attempt has not carried the frame yet.
      if (event.type === 'ready') socket.send(frame);
      if (event.type === 'message.ack' && event.clientId === frame.clientId) report(event.message);
      if (event.type === 'error' && event.clientId === frame.clientId) {
        report(new ApiError(event.code, event.message));
      }
    }),
  );
  socket.send(frame);
  return answer;
}

/** Three attempts by socket, then one by REST. The server stores a `clientId` once. */
export async function sendMessage(
  socket: MessageSocket,
  { threadId, clientId, body, attachmentId }: OutboxMessage,
  signal: AbortSignal,
): Promise<ThreadMessage> {
  const creation = { clientId, body: body ?? null, attachmentId: attachmentId ?? null };
  const frame = { type: 'message.send', threadId, ...creation } as const;
  for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt += 1) {
    assertNotAborted(signal);
    const answer = await attemptSocketSend(socket, frame, signal);
    if (answer instanceof ApiError && !isTransient(answer.code)) throw answer;
    if (answer && !(answer instanceof ApiError)) return answer;
  }
  assertNotAborted(signal);
  return (await createMessage({ path: { thread_id: threadId }, body: creation, signal })).data;
}

/** Runs `task` up to three times, with backoff, while its failures are transient. */
export async function retryTransientFailures<Result>(
  task: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    assertNotAborted(signal);
    try {
      return await task();
    } catch (error) {
      const canRetry = attempt < ATTEMPT_COUNT && isTransient(toApiError(error).code);
      if (!canRetry || signal.aborted) throw error;
    }
    await waitForResult(getBackoffDelay(attempt - 1), signal);
  }
}
