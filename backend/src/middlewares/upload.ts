import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Multipart, MultipartFields, MultipartFile } from '@fastify/multipart';
import { BYTES_PER_MEGABYTE } from '@ripieno/core/rules/numbers';
import { sanitizeText } from '@ripieno/core/rules/text';
import type { FastifyRequest } from 'fastify';
import { FieldError, RequestError, TooLargeError } from '../errors';
import type { UploadedFile } from '../media/transfer';

const MAX_FILE_NAME_LENGTH = 255;
// Allows for multipart boundaries and text fields in Content-Length.
const ENVELOPE_BYTES = 64 * 1024;

interface Upload {
  file: UploadedFile;
  fields: Record<string, unknown>;
}

/** A field that is sent once becomes a string, and a repeated one an array. */
function readTextFields(fields: MultipartFields): Record<string, unknown> {
  const readValue = (part?: Multipart): unknown =>
    part?.type === 'field' ? part.value : undefined;
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      Array.isArray(field) ? field.map(readValue) : readValue(field),
    ]),
  );
}

/** React Native percent-encodes a file name. A browser does not, so its name can hold a bare `%`. */
function decodeFileName(fileName: string): string {
  try {
    return decodeURIComponent(fileName);
  } catch {
    return fileName;
  }
}

/** The plugin's `saveRequestFiles` would log a malformed or aborted body as a server error. */
async function saveFilePart(
  request: FastifyRequest,
  path: string,
  maxBytes: number,
): Promise<MultipartFile | undefined> {
  // The parser would wait indefinitely for a request that was aborted during authorization.
  if (request.raw.readableAborted) throw new Error('The request was aborted');
  const limits = { fileSize: maxBytes, files: 1, fields: 200, fieldSize: 10_000 };
  let filePart: MultipartFile | undefined;
  // Iterating to the end also parses the fields that follow the file.
  for await (filePart of request.files({ limits, throwFileSizeLimit: false })) {
    await writeFile(path, filePart.file, { flag: 'wx', mode: 0o600 });
  }
  return filePart;
}

async function receiveUpload(
  request: FastifyRequest,
  path: string,
  maxMegabytes: number,
): Promise<Upload> {
  const maxBytes = maxMegabytes * BYTES_PER_MEGABYTE;
  const tooLargeError = new TooLargeError(`This file is over the limit of ${maxMegabytes} MB.`);
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLargeError;

  const filePart = await saveFilePart(request, path, maxBytes).catch((error: unknown) => {
    const isFileSystemError = error instanceof Error && 'syscall' in error;
    throw isFileSystemError
      ? error
      : new RequestError(400, 'bad_request', 'We couldn’t read this upload. Please try again.');
  });
  if (!filePart?.filename) throw new FieldError('file', 'Choose a file.');
  if (filePart.file.truncated) throw tooLargeError;
  return {
    file: {
      path,
      fileName: sanitizeText(decodeFileName(filePart.filename).slice(0, MAX_FILE_NAME_LENGTH)),
      byteCount: filePart.file.bytesRead,
    },
    fields: readTextFields(filePart.fields),
  };
}

/** Streams the request's file to a temporary path, which exists until `operation` settles. */
export async function runWithUpload(
  request: FastifyRequest,
  maxMegabytes: number,
  operation: (upload: Upload) => unknown,
): Promise<unknown> {
  const path = join(tmpdir(), `ripieno-upload-${randomUUID()}`);
  try {
    return await operation(await receiveUpload(request, path, maxMegabytes));
  } finally {
    await rm(path, { force: true });
  }
}
