import {
  buildUrl,
  type DownloadEndpoint,
  type EndpointInput,
} from '@ripieno/core/contracts/endpoint';
import { parseJson } from '@ripieno/core/rules/json';
import BlobUtil from 'react-native-blob-util';
import { z } from 'zod';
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
  const body = status < 400 ? null : parseJson(z.unknown(), String(await response.text()));
  assertSuccess({ status, serverTime: headers.get('x-server-time'), body }, token);
}
