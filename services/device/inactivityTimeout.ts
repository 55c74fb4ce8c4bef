const INACTIVITY_TIMEOUT_MS = 30_000;

type Transfer<Result> = (signal: AbortSignal, reportActivity: () => void) => Promise<Result>;

/** Aborts a transfer that stalls. A total timeout would abort large files on slow connections. */
export async function runWithInactivityTimeout<Result>(
  transfer: Transfer<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, INACTIVITY_TIMEOUT_MS);
  callerSignal?.addEventListener('abort', abort);
  if (callerSignal?.aborted) abort();
  try {
    return await transfer(controller.signal, () => {
      clearTimeout(timer);
      timer = setTimeout(abort, INACTIVITY_TIMEOUT_MS);
    });
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abort);
  }
}
