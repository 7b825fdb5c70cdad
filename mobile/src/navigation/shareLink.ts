import { Platform, Share } from 'react-native';
import { getServerUrl } from '../api/serverUrl';

/** Shares the web address of the screen at `path`, for example `/groups/<id>`. */
export async function shareLink(path: string, title: string): Promise<void> {
  const url = getServerUrl() + path;
  // Android ignores `url`.
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
}
