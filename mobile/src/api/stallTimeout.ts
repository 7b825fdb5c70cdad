import { REQUEST_TIMEOUT_MS, reportUnreachable } from './client';

/**
 * Runs a file transfer, which may take any time as long as it makes progress. `signal` aborts when
 * `reportProgress` has not been called for `timeoutMs`.
 */
export async function withStallTimeout<Result>(
  transfer: (signal: AbortSignal, reportProgress: () => void) => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }

  restartTimer();
  try {
    return await transfer(controller.signal, restartTimer);
  } catch (error) {
    if (controller.signal.aborted) reportUnreachable();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
