import {
  buildUrl,
  type DownloadEndpoint,
  type EndpointInput,
} from '@ripieno/core/contracts/endpoint';
import BlobUtil from 'react-native-blob-util';
import { assertSuccess, getAuthHeaders, getSessionToken, reportUnreachable } from './client';
import { getServerUrl } from './serverUrl';
import { withStallTimeout } from './stallTimeout';

/** Phones only. After a failure, `path` may hold a partial file or an error page. */
export async function downloadToPath<E extends DownloadEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  path: string,
): Promise<void> {
  const token = getSessionToken();
  const response = await withStallTimeout((signal, reportProgress) => {
    const url = getServerUrl() + buildUrl(endpoint, input);
    const task = BlobUtil.config({ path }).fetch('GET', url, getAuthHeaders(token));
    signal.addEventListener('abort', () => void task.cancel());
    return task.progress({ interval: 500 }, reportProgress).catch(reportUnreachable);
  });

  const { status } = response.info();
  const headers = new Headers(response.info().headers as Record<string, string>);
  // `response.text()` would decode the UTF-8 file as Latin-1.
  const body: unknown =
    status < 400 ? null : await Promise.resolve(response.json()).catch(() => null);
  assertSuccess({ status, serverTime: headers.get('x-server-time'), body }, token);
}
