import type { Multipart, MultipartFields } from '@fastify/multipart';
import { BYTES_PER_MEGABYTE } from '@ripieno/core/rules/numbers';
import { sanitizeText } from '@ripieno/core/rules/text';
import type { FastifyRequest } from 'fastify';
import { FieldError, RequestError, TooLargeError } from '../errors';
import type { UploadedFile } from '../media/transfer';

const MAX_FILE_NAME_LENGTH = 255;
// Allows for multipart boundaries and text fields in Content-Length.
const ENVELOPE_BYTES = 64 * 1024;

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

/** Streams the request's file to a temporary path, which is deleted after the response. */
export async function receiveUpload(
  request: FastifyRequest,
  maxMegabytes: number,
): Promise<{ file: UploadedFile; fields: Record<string, unknown> }> {
  const fileSize = maxMegabytes * BYTES_PER_MEGABYTE;
  const tooLargeError = new TooLargeError(`This file is over the limit of ${maxMegabytes} MB.`);
  if (Number(request.headers['content-length']) > fileSize + ENVELOPE_BYTES) throw tooLargeError;

  const { files } = await request
    .saveRequestFiles({ limits: { fileSize, files: 1, fields: 200, fieldSize: 10_000 } })
    .catch((error: unknown) => {
      const isFileSystemError = error instanceof Error && 'syscall' in error;
      throw isFileSystemError
        ? error
        : new RequestError(400, 'bad_request', 'We couldn’t read this upload. Please try again.');
    });
  const [savedFile] = files;
  if (!savedFile?.filename) throw new FieldError('file', 'Choose a file.');
  if (savedFile.file.truncated) throw tooLargeError;
  return {
    file: {
      path: savedFile.filepath,
      fileName: sanitizeText(decodeFileName(savedFile.filename).slice(0, MAX_FILE_NAME_LENGTH)),
      byteCount: savedFile.file.bytesRead,
    },
    fields: readTextFields(savedFile.fields),
  };
}
