import type { ChildProcess } from 'node:child_process';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createPdf } from '@ripieno/test/support/scores';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { runPdfTask } from '../src/media/pdfProcess';
import { server } from './server';

const IDLE_TIMEOUT_MS = 20_000;

const path = join(server.context.settings.mediaDirectory, 'part.pdf');
await writeFile(path, (await createPdf(2)).stream());
const task = { name: 'inspect', path, maxPageCount: 2 } as const;

let children: ChildProcess[];
const recordChild = (message) => children.push(message.process);

beforeEach(async () => {
  // Retires the idle processes of earlier tests, of which there are at most two.
  await Promise.all([task, task].map((entry) => runPdfTask(entry, { maxMemoryBytes: 1 })));
  children = [];
  subscribe('child_process', recordChild);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});
afterEach(() => {
  vi.runOnlyPendingTimers();
  vi.useRealTimers();
  unsubscribe('child_process', recordChild);
});

test('an idle process is killed after the idle timeout', async () => {
  await runPdfTask(task);
  vi.advanceTimersByTime(IDLE_TIMEOUT_MS);
  expect(await once(children[0], 'exit')).toEqual([null, 'SIGKILL']);
});

test('a task reuses an idle process and restarts its idle timeout', async () => {
  await runPdfTask(task);
  vi.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  await runPdfTask(task);
  vi.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  expect(children.map(({ killed }) => killed)).toEqual([false]);
});

test('a process is killed after a failed task', async () => {
  await runPdfTask({ ...task, maxPageCount: 1 });
  expect(children.map(({ killed }) => killed)).toEqual([true]);
});
