import { z } from 'zod';
import { RuleError } from '../errors';
import { runPdfTask } from './pdfProcess';

const resultSchema = z.object({ content: z.instanceof(Uint8Array) });

/** Draws each page of the PDF `overlay` over the visible area of that page of the PDF at `path`. */
export async function overlayPdf(path: string, overlay: Buffer): Promise<Buffer> {
  const result = resultSchema.safeParse(await runPdfTask({ name: 'overlay', path, overlay }));
  if (!result.success) {
    throw new RuleError(
      'not_exportable',
      'Marks can’t be added to this PDF. Ask your librarian to print it to a new PDF and upload that.',
    );
  }
  const { buffer, byteOffset, byteLength } = result.data.content;
  return Buffer.from(buffer, byteOffset, byteLength);
}
