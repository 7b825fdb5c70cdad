import { type ChildProcess, fork } from 'node:child_process';
import { BYTES_PER_MEGABYTE } from '@ripieno/core/rules/numbers';
import pLimit from 'p-limit';

const DEFAULT_LIMITS = { timeoutMs: 45_000, maxMemoryBytes: 640 * BYTES_PER_MEGABYTE };
export type ProcessLimits = typeof DEFAULT_LIMITS;

const IDLE_TIMEOUT_MS = 20_000;

const limitConcurrency = pLimit(2);

type PdfTask =
  | { name: 'inspect'; path: string; maxPageCount: number }
  | { name: 'overlay'; path: string; overlay: Uint8Array };

interface TaskReply {
  result: unknown;
  /** False after a failure, or when the process holds too much memory for another task. */
  isReusable: boolean;
}

/** Loading the parser takes longer than most tasks, so a process briefly waits for the next one. */
const idleTimersByProcess = new Map<ChildProcess, NodeJS.Timeout>();

function removeIdleProcess(child: ChildProcess): void {
  clearTimeout(idleTimersByProcess.get(child));
  idleTimersByProcess.delete(child);
}

function killProcess(child: ChildProcess): void {
  removeIdleProcess(child);
  child.kill('SIGKILL');
}

function forkProcess(): ChildProcess {
  const child = fork(new URL('./pdfTasks.js', import.meta.url), {
    // The parser of untrusted input inherits neither the server's secrets nor its loaders.
    env: {},
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    serialization: 'advanced',
  });
  child.once('exit', () => removeIdleProcess(child));
  // An idle child must not delay the server's exit.
  child.unref();
  child.channel?.unref();
  return child;
}

function waitForReply(child: ChildProcess): Promise<TaskReply> {
  return new Promise<TaskReply>((resolve, reject) => {
    child.once('message', resolve).once('error', reject);
    child.once('close', (exitCode, signal) => {
      if (signal) resolve({ result: { failure: 'too_complex' }, isReusable: false });
      else reject(new Error(`pdfTasks.js exited with code ${exitCode} and sent no result`));
    });
  }).finally(() => child.removeAllListeners('close').removeAllListeners('error'));
}

async function sendTask(
  task: PdfTask,
  { timeoutMs, maxMemoryBytes }: ProcessLimits,
): Promise<unknown> {
  const [child = forkProcess()] = idleTimersByProcess.keys();
  removeIdleProcess(child);
  const timeoutTimer = setTimeout(killProcess, timeoutMs, child);
  // A send fails only when the child has died, which `waitForReply` reports.
  child.send({ task, maxMemoryBytes }, () => undefined);
  const reply = await waitForReply(child).finally(() => clearTimeout(timeoutTimer));

  if (reply.isReusable && !child.killed) {
    idleTimersByProcess.set(child, setTimeout(killProcess, IDLE_TIMEOUT_MS, child).unref());
  } else {
    killProcess(child);
  }
  return reply.result;
}

/**
 * Parses the untrusted PDF at `task.path` in a child process. Resolves to the child's unvalidated
 * result, or to the failure `too_complex` when it exceeds `limits`.
 */
export function runPdfTask(task: PdfTask, limits: Partial<ProcessLimits> = {}): Promise<unknown> {
  return limitConcurrency(sendTask, task, { ...DEFAULT_LIMITS, ...limits });
}
