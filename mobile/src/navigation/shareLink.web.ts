import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../components/overlays/toast';
import type * as Native from './shareLink';

/** Copies the content in a browser that has no share sheet. */
async function shareData(data: ShareData): Promise<void> {
  if (typeof navigator.share !== 'function') {
    await setStringAsync(data.url ?? data.text ?? '');
    return showToast(data.url ? 'Link copied' : 'Text copied');
  }
  await navigator.share(data).catch((error: unknown) => {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) throw error;
  });
}

export const getPublicUrl: typeof Native.getPublicUrl = (path) => window.location.origin + path;

export const shareText: typeof Native.shareText = (text) => shareData({ text });

export const shareLink: typeof Native.shareLink = (path, title) =>
  shareData({ title, url: getPublicUrl(path) });
