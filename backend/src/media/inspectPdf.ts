import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { MAX_SCORE_PAGES, type PageSize, pageSizeSchema } from '@ripieno/core/contracts/scores';
import pLimit from 'p-limit';
import { z } from 'zod';
import { RuleError } from '../errors';
import type { UploadedFile } from './transfer';

const DEFAULT_LIMITS = { timeoutMs: 45_000, maxMemoryBytes: 640 * 1024 * 1024 };
const limitConcurrency = pLimit(2);

// PDF readers tolerate some junk before the header and after the end-of-file marker.
const HEADER_SEARCH_BYTES = 1024;
const TRAILER_SEARCH_BYTES = 64 * 1024;

const FAILURE_MESSAGES = {
  not_pdf: 'This file is not a PDF. Save or scan it as a PDF and try again.',
  damaged: 'This PDF is damaged or incomplete. Download or export it again.',
  password_protected: 'This PDF needs a password to open. Save a copy without one.',
  too_many_pages: `This PDF is over the limit of ${MAX_SCORE_PAGES.toLocaleString('en')} pages.`,
  too_complex: 'This PDF is too complex to open. Print it to a new PDF and try that.',
};

const resultSchema = z
  .union([
    z.object({ pageSizes: z.array(pageSizeSchema).min(1) }),
    z.object({ failure: z.enum(['damaged', 'password_protected', 'too_many_pages']) }),
  ])
  .catch({ failure: 'damaged' });

function refusePdf(failure: keyof typeof FAILURE_MESSAGES): never {
  throw new RuleError(failure, FAILURE_MESSAGES[failure]);
}

/** pdf.js rebuilds what it can of a truncated file, which would pass with pages missing. */
async function assertCompletePdf({ path, byteCount }: UploadedFile): Promise<void> {
  const head = await text(createReadStream(path, { end: HEADER_SEARCH_BYTES }));
  if (!head.includes('%PDF-')) refusePdf('not_pdf');

  const start = Math.max(0, byteCount - TRAILER_SEARCH_BYTES);
  const tail = await text(createReadStream(path, { start }));
  const markerIndex = tail.lastIndexOf('%%EOF');
  // An object after the last marker is the start of a revision that was cut off.
  if (markerIndex === -1 || /\d obj\b/.test(tail.slice(markerIndex))) refusePdf('damaged');
}

async function runInspector(
  path: string,
  { timeoutMs, maxMemoryBytes }: typeof DEFAULT_LIMITS,
): Promise<PageSize[]> {
  const inspector = fork(
    new URL('./pdfInspector.js', import.meta.url),
    [JSON.stringify({ path, maxPageCount: MAX_SCORE_PAGES, maxMemoryBytes })],
    {
      // The parser of untrusted input inherits neither the server's secrets nor its loaders.
      env: {},
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      timeout: timeoutMs,
      killSignal: 'SIGKILL',
    },
  );
  let message: unknown;
  inspector.once('message', (value) => (message = value));
  await once(inspector, 'close');

  if (message === undefined) {
    if (inspector.signalCode) refusePdf('too_complex');
    throw new Error(`pdfInspector.js exited with code ${inspector.exitCode} and sent no result`);
  }
  const result = resultSchema.parse(message);
  return 'failure' in result ? refusePdf(result.failure) : result.pageSizes;
}

/** Measures the pages of an untrusted PDF in a child process, or refuses it with the cause. */
export async function inspectPdf(
  file: UploadedFile,
  limits: Partial<typeof DEFAULT_LIMITS> = {},
): Promise<PageSize[]> {
  await assertCompletePdf(file);
  return limitConcurrency(runInspector, file.path, { ...DEFAULT_LIMITS, ...limits });
}
