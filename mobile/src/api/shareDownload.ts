import type { DownloadEndpoint, EndpointInput } from '@ripieno/core/contracts/endpoint';
import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';
import { downloadToPath } from './downloadToPath';

/** Fetches a document and hands it to the user: a phone's share sheet, or a browser download. */
export async function shareDownload<E extends DownloadEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  fileName: string,
): Promise<void> {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName.replace(/[/\\:*?"<>|#%]/g, '-')}`;
  await downloadToPath(endpoint, input, path);
  await shareAsync(encodeURI(`file://${path}`), { mimeType: endpoint.download.split(';')[0] });
}
