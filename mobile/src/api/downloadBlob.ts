import type { DownloadEndpoint, EndpointInput } from '@ripieno/core/contracts/endpoint';
import { parseJson } from '@ripieno/core/rules/json';
import { z } from 'zod';
import { assertSuccess, getSessionToken, sendRequest } from './client';
import { withStallTimeout } from './stallTimeout';

/** Browsers only. */
export async function downloadBlob<E extends DownloadEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): Promise<Blob> {
  const token = getSessionToken();
  const { status, headers, data } = await withStallTimeout((signal, onDownloadProgress) =>
    sendRequest<Blob>(endpoint, input, {
      token,
      signal,
      onDownloadProgress,
      responseType: 'blob',
      timeout: 0,
    }),
  );
  const body = status < 400 ? null : parseJson(z.unknown(), await data.text());
  assertSuccess({ status, serverTime: headers['x-server-time'], body }, token);
  return data;
}
