import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../components/overlays/toast';
import type * as Native from './shareLink';

/** Copies the link in a browser that has no share sheet. */
export const shareLink: typeof Native.shareLink = async (path, title) => {
  const url = window.location.origin + path;
  if (typeof navigator.share !== 'function') {
    await setStringAsync(url);
    return showToast('Link copied');
  }
  await navigator.share({ title, url }).catch((error: unknown) => {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) throw error;
  });
};
