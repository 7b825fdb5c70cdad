import type {
  EndpointInput,
  EndpointResponse,
  JsonEndpoint,
} from '@ripieno/core/contracts/endpoint';
import { callApi } from '../api/client';
import { type PickedFile, uploadFile } from '../api/upload';
import { invalidateTopics } from './queryClient';

/** A write that needs a connection. It resolves once the screens show its effect. */
export async function sendWrite<E extends JsonEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
): Promise<EndpointResponse<E>> {
  const response = await callApi(endpoint, input);
  await invalidateTopics(endpoint.invalidates ?? []);
  return response;
}

/** `sendWrite` for an `upload` endpoint. */
export async function sendUpload<E extends JsonEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  file: PickedFile,
  onProgress?: (fraction: number) => void,
): Promise<EndpointResponse<E>> {
  const response = await uploadFile(endpoint, input, file, onProgress);
  await invalidateTopics(endpoint.invalidates ?? []);
  return response;
}
