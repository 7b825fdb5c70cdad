import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { files, type StoredFile } from '../../db/schema/files';
import { convertPicture, type PictureSize } from '../../media/convertPicture';
import { deleteMedia, type MediaSource } from '../../media/mediaStore';
import { storeFile } from './storedFiles';

/**
 * Every picture upload must use this function. Like `storeFile`, call it before the transaction
 * that uses it.
 */
export async function storePicture(
  context: Context,
  kind: StoredFile['kind'],
  source: MediaSource,
  size: PictureSize,
): Promise<{ fileRef: string; width: number; height: number }> {
  const { content, width, height } = await convertPicture(
    Buffer.isBuffer(source) ? source : source.path,
    size,
  );
  // The uploaded name is dropped with the rest of the metadata.
  const { id } = await storeFile(
    context,
    { kind, mediaType: 'image/webp', fileName: 'picture.webp' },
    content,
  );
  return { fileRef: id, width, height };
}

/** Deletes pictures at once. Call it after the transaction that removed the references to them. */
export async function deletePictures(context: Context, fileRefs: (string | null)[]): Promise<void> {
  const fileIds = fileRefs.filter((fileRef) => fileRef !== null);
  // The content is deleted first, so that after a failure the clean-up job still finds the rows.
  for (const fileId of fileIds) await deleteMedia(context, fileId);
  await context.db.delete(files).where(equalsAny(files.id, fileIds));
}
