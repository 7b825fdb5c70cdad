import { downloadBlob } from './downloadBlob';
import type * as Native from './shareDownload';

const OBJECT_URL_LIFETIME_MS = 60_000;

export const shareDownload: typeof Native.shareDownload = async (endpoint, input, fileName) => {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(await downloadBlob(endpoint, input));
  anchor.download = fileName;
  anchor.click();
  setTimeout(() => URL.revokeObjectURL(anchor.href), OBJECT_URL_LIFETIME_MS);
};
