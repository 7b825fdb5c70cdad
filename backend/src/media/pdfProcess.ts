import { fork } from 'node:child_process';
import { once } from 'node:events';
import { BYTES_PER_MEGABYTE } from '@ripieno/core/rules/numbers';
import pLimit from 'p-limit';

const DEFAULT_LIMITS = { timeoutMs: 45_000, maxMemoryBytes: 640 * BYTES_PER_MEGABYTE };
export type ProcessLimits = typeof DEFAULT_LIMITS;

const limitConcurrency = pLimit(2);

type PdfTask =
  | { name: 'inspect'; path: string; maxPageCount: number }
  | { name: 'overlay'; path: string; overlay: Uint8Array };

async function forkTask(
  task: PdfTask,
  { timeoutMs, maxMemoryBytes }: ProcessLimits,
): Promise<unknown> {
  const child = fork(new URL('./pdfTasks.js', import.meta.url), {
    // The parser of untrusted input inherits neither the server's secrets nor its loaders.
    env: {},
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    serialization: 'advanced',
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  let result: unknown;
  child.once('message', (message) => (result = message));
  // A send fails only when the child has died, which its exit status reports below.
  child.send({ task, maxMemoryBytes }, () => undefined);
  await once(child, 'close');

  if (result !== undefined) return result;
  if (child.signalCode) return { failure: 'too_complex' };
  throw new Error(`pdfTasks.js exited with code ${child.exitCode} and sent no result`);
}

/**
 * Parses the untrusted PDF at `task.path` in a child process. Resolves to the child's unvalidated
 * result, or to the failure `too_complex` when it exceeds `limits`.
 */
export function runPdfTask(task: PdfTask, limits: Partial<ProcessLimits> = {}): Promise<unknown> {
  return limitConcurrency(forkTask, task, { ...DEFAULT_LIMITS, ...limits });
}
