import { createReadStream } from 'node:fs';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import type { Context } from '../context';

/** Bytes in memory, or a file on disk such as an upload. */
export type MediaSource = Buffer | { path: string };

export function openMediaSource(source: MediaSource): AsyncIterable<Buffer> {
  return Buffer.isBuffer(source) ? Readable.from(source) : createReadStream(source.path);
}

/** Shards by the first two characters of `fileId`, to keep directories small. */
export function getMediaPath({ settings }: Context, fileId: string): string {
  return join(settings.mediaDirectory, fileId.slice(0, 2), fileId);
}

/** Resolves once the content is flushed, so that a later commit cannot outlive it in a crash. */
export async function writeMedia(
  context: Context,
  fileId: string,
  source: MediaSource,
): Promise<void> {
  const path = getMediaPath(context, fileId);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, openMediaSource(source), { flush: true });
}

/** Opens the file first, so that a missing one fails before any response header is sent. */
export async function readMedia(context: Context, fileId: string): Promise<Readable> {
  return (await open(getMediaPath(context, fileId))).createReadStream();
}

export function deleteMedia(context: Context, fileId: string): Promise<void> {
  return rm(getMediaPath(context, fileId), { force: true });
}
