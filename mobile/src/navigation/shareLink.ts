import { Platform, Share } from 'react-native';
import { getServerUrl } from '../api/serverUrl';

export function getPublicUrl(path: string): string {
  return getServerUrl() + path;
}

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

/** Shares the web address of the screen at `path`, for example `/groups/<id>`. */
export async function shareLink(path: string, title: string): Promise<void> {
  const url = getPublicUrl(path);
  // Android ignores `url`.
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
}
