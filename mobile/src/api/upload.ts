import {
  type EndpointInput,
  type EndpointResponse,
  type JsonEndpoint,
  listParameters,
  type UntypedInput,
} from '@ripieno/core/contracts/endpoint';
import { callApi } from './client';
import { withStallTimeout } from './stallTimeout';

// After the last byte, the server inspects the file before it responds.
const UPLOAD_STALL_TIMEOUT_MS = 90_000;

/** A file from a picker. `file` is set in a browser; a phone reads `uri` natively. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType?: string;
  file?: Blob;
}

function buildFormData(
  { body }: UntypedInput,
  { uri, name, mimeType, file }: PickedFile,
): FormData {
  const formData = new FormData();
  for (const [field, value] of listParameters(body)) formData.append(field, value);
  // React Native's FormData takes this descriptor where the DOM's takes a Blob.
  const nativeFile = { uri, name, type: mimeType ?? 'application/octet-stream' } as unknown as Blob;
  formData.append('file', file ?? nativeFile, name);
  return formData;
}

export function uploadFile<E extends JsonEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  file: PickedFile,
  onProgress?: (fraction: number) => void,
): Promise<EndpointResponse<E>> {
  return withStallTimeout(
    (signal, reportProgress) =>
      callApi(endpoint, input, {
        data: buildFormData(input, file),
        headers: { 'content-type': 'multipart/form-data' },
        timeout: 0,
        signal,
        onUploadProgress({ progress = 0 }) {
          reportProgress();
          onProgress?.(progress);
        },
      }),
    UPLOAD_STALL_TIMEOUT_MS,
  );
}
