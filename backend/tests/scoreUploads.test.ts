import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { degrees } from '@cantoo/pdf-lib';
import { endpoints } from '@ripieno/core';
import { createGroup } from '@ripieno/test/support/factories';
import { createPdf, createPdfDocument, savePdf, uploadScore } from '@ripieno/test/support/scores';
import { createWork } from '@ripieno/test/support/works';
import { expect, test } from 'vitest';
import { inspectPdf } from '../src/media/inspectPdf';
import { server } from './server';

const group = await createGroup(server);
const score = await uploadScore(group);
const { workId } = score;

async function createEncryptedPdf(passwords) {
  const document = await createPdfDocument(2);
  document.encrypt(passwords);
  return savePdf(document);
}

async function createBlankPdf(pageCount) {
  const document = await createPdfDocument(0);
  for (let index = 0; index < pageCount; index++) document.addPage();
  return savePdf(document);
}

async function createTruncatedPdf() {
  const file = await createPdf(6);
  return new File([file.slice(0, file.size - 40)], 'part.pdf');
}

test.each([
  ['a phone', encodeURIComponent('Fauré 100%.pdf')],
  ['a browser', 'Fauré 100%.pdf'],
])('a file name from %s is stored as it was picked', async (_client, sentName) => {
  const { fileName } = await uploadScore(group, { file: await createPdf(1, sentName) });

  expect(fileName).toBe('Fauré 100%.pdf');
});

test('an uploaded file is served unchanged, as a PDF of known length', async () => {
  const file = await createPdf(2, 'Dvořák – Violin I.pdf');
  const { fileRef, fileName } = await uploadScore(group, { file });
  const response = await group.manager.request(endpoints.getFile, { params: { fileRef } });

  expect(fileName).toBe('Dvořák – Violin I.pdf');
  expect(response.headers.get('content-type')).toBe('application/pdf');
  expect(response.headers.get('content-length')).toBe(String(file.size));
  expect(Buffer.from(await response.arrayBuffer())).toEqual(Buffer.from(await file.arrayBuffer()));
});

test('page sizes are measured after the crop box and rotation', async () => {
  const document = await createPdfDocument(2);
  document.getPage(1).setCropBox(50, 100, 400, 600);
  document.getPage(1).setRotation(degrees(90));

  expect(await uploadScore(group, { file: await savePdf(document) })).toMatchObject({
    pageCount: 2,
    pageSizes: [
      { width: 595.28, height: 841.89 },
      { width: 600, height: 400 },
    ],
  });
});

test('a PDF with only an owner password is accepted', async () => {
  const file = await createEncryptedPdf({ ownerPassword: 'publisher' });
  expect((await uploadScore(group, { file })).pageCount).toBe(2);
});

test('a PDF of exactly 1,000 pages is accepted', async () => {
  expect((await uploadScore(group, { file: await createBlankPdf(1000) })).pageCount).toBe(1000);
});

test.each([
  ['an empty file', 'not_pdf', () => new File([], 'part.pdf')],
  ['a web page', 'not_pdf', () => new File(['<html>Sign in</html>'], 'part.pdf')],
  ['a header with no document', 'damaged', () => new File(['%PDF-1.7\nxyz\n%%EOF'], 'part.pdf')],
  ['a truncated PDF', 'damaged', createTruncatedPdf],
  [
    'a PDF whose last revision is truncated',
    'damaged',
    async () => new File([await createPdf(2), '\n40 0 obj\n<< /Type'], 'part.pdf'),
  ],
  [
    'a PDF with a user password',
    'password_protected',
    () => createEncryptedPdf({ userPassword: 'secret' }),
  ],
  ['a PDF of 1,001 pages', 'too_many_pages', () => createBlankPdf(1001)],
  [
    'a file over 100 MB',
    'too_large',
    () => new File([new Uint8Array(100 * 1024 * 1024 + 1)], 'part.pdf'),
  ],
])('%s is refused as %s and replaces nothing', async (_description, code, createFile) => {
  await expect(uploadScore(group, { workId, file: await createFile() })).rejects.toMatchObject({
    code,
  });

  const params = { partScoreId: score.id };
  expect(await group.manager.call(endpoints.getPartScore, { params })).toEqual(score);
});

test.each([{ timeoutMs: 1 }, { maxMemoryBytes: 1 }])(
  'an inspection that exceeds %o is terminated and the PDF refused',
  async (limits) => {
    const file = await createBlankPdf(1000);
    const path = join(server.context.settings.mediaDirectory, 'inspected.pdf');
    await writeFile(path, file.stream());

    await expect(
      inspectPdf({ path, fileName: file.name, byteCount: file.size }, limits),
    ).rejects.toMatchObject({
      code: 'too_complex',
    });
  },
);

test('a part that is not on the group’s list is refused', async () => {
  await expect(uploadScore(group, { workId, part: 'Kazoo' })).rejects.toMatchObject({
    fields: { part: '“Kazoo” is not one of this group’s parts.' },
  });
});

test('a work of another group is refused', async () => {
  const foreignWork = await createWork(await createGroup(server));
  await expect(uploadScore(group, { workId: foreignWork.id })).rejects.toMatchObject({
    status: 422,
    fields: { workId: expect.any(String) },
  });
});
