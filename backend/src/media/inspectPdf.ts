import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { MAX_SCORE_PAGES, type PageSize, pageSizeSchema } from '@ripieno/core/contracts/scores';
import { z } from 'zod';
import { RuleError } from '../errors';
import { type ProcessLimits, runPdfTask } from './pdfProcess';
import type { UploadedFile } from './transfer';

// PDF readers tolerate extra bytes before the header and after the end-of-file marker.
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
    z.object({
      failure: z.enum(['damaged', 'password_protected', 'too_many_pages', 'too_complex']),
    }),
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

/** Measures the pages of an untrusted PDF in a child process, or refuses it with the cause. */
export async function inspectPdf(
  file: UploadedFile,
  limits: Partial<ProcessLimits> = {},
): Promise<PageSize[]> {
  await assertCompletePdf(file);
  const task = { name: 'inspect', path: file.path, maxPageCount: MAX_SCORE_PAGES } as const;
  const result = resultSchema.parse(await runPdfTask(task, limits));
  return 'failure' in result ? refusePdf(result.failure) : result.pageSizes;
}
