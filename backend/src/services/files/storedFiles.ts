import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Context, UserCaller } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { files, type StoredFile } from '../../db/schema/files';
import { NotFoundError } from '../../errors';
import { type MediaSource, openMediaSource, readMedia, writeMedia } from '../../media/mediaStore';
import type { Download } from '../../media/transfer';
import { FILE_KINDS } from './fileKinds';

async function measureSource(
  source: MediaSource,
): Promise<Pick<StoredFile, 'byteCount' | 'sha256'>> {
  const hash = createHash('sha256');
  let byteCount = 0;
  for await (const chunk of openMediaSource(source)) {
    hash.update(chunk);
    byteCount += chunk.length;
  }
  return { byteCount, sha256: hash.digest('hex') };
}

/**
 * Call before the transaction that refers to the file, not inside it. The row then exists before
 * the content, so whatever fails afterwards leaves nothing that the clean-up job cannot find.
 */
export async function storeFile(
  context: Context,
  description: Pick<StoredFile, 'kind' | 'mediaType' | 'fileName'>,
  source: MediaSource,
): Promise<StoredFile> {
  const row = { ...description, ...(await measureSource(source)), createdAt: context.clock.now() };
  const file = getOnlyRow(await context.db.insert(files).values(row).returning());
  await writeMedia(context, file.id, source);
  return file;
}

export async function downloadFile(
  context: Context,
  caller: UserCaller | null,
  fileId: string,
): Promise<Download> {
  const [file] = await context.db.select().from(files).where(eq(files.id, fileId));
  if (!file) throw new NotFoundError('file');
  const { assertCanRead, cacheControl } = FILE_KINDS[file.kind];
  await assertCanRead(context, caller, fileId);
  return {
    content: await readMedia(context, fileId),
    fileName: file.fileName,
    headers: {
      'content-type': file.mediaType,
      'content-length': file.byteCount,
      'cache-control': cacheControl,
    },
  };
}
