import { setStringAsync } from 'expo-clipboard';
import { showToast } from './toast';

/** Writes `text` to the clipboard and shows `confirmation` as a toast. */
export async function copyText(text: string, confirmation: string): Promise<void> {
  await setStringAsync(text);
  showToast(confirmation);
}
