import { endpoints } from '@ripieno/core';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { downloadToPath } from '../api/downloadToPath';
import { UnreachableError } from '../api/errors';
import { STORAGE_FULL_ERROR } from './storageFullError';

export interface OpenFile {
  /** A `file://` URI on a phone, and a `blob:` URL in a browser. */
  uri: string;
  close: () => void;
}

/** The downloaded files of one account, by `fileRef`. */
export interface FileStore {
  listFileRefs(): Promise<string[]>;
  /** Stores nothing unless exactly `byteCount` bytes arrive from our server. */
  downloadFile(fileRef: string, byteCount: number): Promise<void>;
  /** Null when the file is not on the device. */
  openFile(fileRef: string): Promise<OpenFile | null>;
  deleteFile(fileRef: string): Promise<void>;
}

export function createFileStore(userId: string): FileStore {
  const { fs } = BlobUtil;
  // Not CacheDir, which the system empties when space is short: pinned parts must stay.
  const directory = `${fs.dirs.DocumentDir}/scores/${userId}`;
  const getPath = (fileRef: string): string => `${directory}/${fileRef}.pdf`;

  async function deletePath(path: string): Promise<void> {
    if (await fs.exists(path)) await fs.unlink(path);
  }

  return {
    // Also lists the partial downloads of a killed app, which the cache then deletes as unknown.
    async listFileRefs() {
      if (!(await fs.exists(directory))) await fs.mkdir(directory);
      if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(directory);
      return (await fs.ls(directory)).map((name) => name.replace(/\.pdf$/, ''));
    },

    async downloadFile(fileRef, byteCount) {
      // iOS reports `free`, and Android `internal_free`.
      const diskSpace = await fs.df();
      if (Number(diskSpace.free ?? diskSpace.internal_free) < byteCount) throw STORAGE_FULL_ERROR;

      const partialPath = getPath(`${fileRef}.partial`);
      try {
        await downloadToPath(endpoints.getFile, { params: { fileRef } }, partialPath);
        if (Number((await fs.stat(partialPath)).size) !== byteCount) throw new UnreachableError();
        await deletePath(getPath(fileRef));
        await fs.mv(partialPath, getPath(fileRef));
      } finally {
        await deletePath(partialPath);
      }
    },

    async openFile(fileRef) {
      if (!(await fs.exists(getPath(fileRef)))) return null;
      return { uri: encodeURI(`file://${getPath(fileRef)}`), close: () => undefined };
    },

    deleteFile: (fileRef) => deletePath(getPath(fileRef)),
  };
}
