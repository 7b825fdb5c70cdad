import type { Readable } from 'node:stream';

/** The file of an `upload` endpoint. `path` is temporary; copy the file to keep it. */
export interface UploadedFile {
  path: string;
  fileName: string;
  byteCount: number;
}

/** The result of a `download` endpoint. */
export interface Download {
  content: Buffer | Readable | string;
  fileName: string;
  /** Adds to, or overrides, the endpoint's response headers. */
  headers?: Record<string, string | number>;
}
