import { endpoints } from '@ripieno/core';
import { createStore, del, get, keys, set } from 'idb-keyval';
import { downloadBlob } from '../api/downloadBlob';
import { UnreachableError } from '../api/errors';
import type * as Native from './fileStore';
import { STORAGE_FULL_ERROR } from './storageFullError';

export const createFileStore: typeof Native.createFileStore = (userId) => {
  const store = createStore('ripieno-files', 'files');
  const prefix = `${userId}/`;

  return {
    async listFileRefs() {
      const allKeys = await keys<string>(store);
      return allKeys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },

    async downloadFile(fileRef, byteCount) {
      const blob = await downloadBlob(endpoints.getFile, { params: { fileRef } });
      if (blob.size !== byteCount) throw new UnreachableError();
      // Safari cannot store a Blob in a private window, but it can store its bytes.
      await set(prefix + fileRef, await blob.arrayBuffer(), store).catch((error: unknown) => {
        const isQuotaError = error instanceof DOMException && error.name === 'QuotaExceededError';
        throw isQuotaError ? STORAGE_FULL_ERROR : error;
      });
    },

    async openFile(fileRef) {
      const content = await get<ArrayBuffer>(prefix + fileRef, store);
      if (!content) return null;
      const uri = URL.createObjectURL(new Blob([content], { type: 'application/pdf' }));
      return { uri, close: () => URL.revokeObjectURL(uri) };
    },

    deleteFile: (fileRef) => del(prefix + fileRef, store),
  };
};
