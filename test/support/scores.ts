import { randomUUID } from 'node:crypto';
import { PageSizes, PDFDocument } from '@cantoo/pdf-lib';
import { endpoints } from '@ripieno/core';
import type { PartScore, ScoreUpload } from '@ripieno/core/contracts/scores';
import type { TestGroup } from './factories';
import { createWork } from './works';

/** A4 pages with empty staves and their page number. No two results have the same bytes. */
export async function createPdfDocument(pageCount: number): Promise<PDFDocument> {
  const document = await PDFDocument.create();
  document.setSubject(randomUUID());
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = document.addPage(PageSizes.A4);
    page.drawText(`Page ${pageNumber}`, { x: 50, y: 780, size: 24 });
    for (let lineIndex = 0; lineIndex < 40; lineIndex++) {
      const y = 730 - lineIndex * 8 - Math.floor(lineIndex / 5) * 48;
      page.drawLine({ start: { x: 50, y }, end: { x: 545, y } });
    }
  }
  return document;
}

export async function savePdf(document: PDFDocument, fileName = 'part.pdf'): Promise<File> {
  return new File([new Uint8Array(await document.save())], fileName, { type: 'application/pdf' });
}

export async function createPdf(pageCount: number, fileName?: string): Promise<File> {
  return savePdf(await createPdfDocument(pageCount), fileName);
}

/**
 * Uploads a three-page Violin I part of a new work. Passing the result's `workId` replaces that
 * score's file.
 */
export async function uploadScore(
  group: TestGroup,
  {
    pageCount = 3,
    file,
    ...input
  }: Partial<ScoreUpload> & { pageCount?: number; file?: File } = {},
): Promise<PartScore> {
  return group.manager.call(endpoints.uploadPartScore, {
    params: group.params,
    body: { part: 'Violin I', ...input, workId: input.workId ?? (await createWork(group)).id },
    file: file ?? (await createPdf(pageCount)),
  });
}
