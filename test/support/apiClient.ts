import type { ErrorBody } from '@ripieno/core/contracts/common';
import {
  buildUrl,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  getEndpointKey,
  type JsonEndpoint,
  listParameters,
  type UntypedInput,
} from '@ripieno/core/contracts/endpoint';

type RequestInput<E extends Endpoint> = EndpointInput<E> & { file?: File };

class ApiRefusal extends Error {
  readonly code: string;
  readonly fields: ErrorBody['fields'];

  constructor(
    readonly endpointKey: string,
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields;
  }
}

export interface ApiClient {
  /** Resolves to the parsed response, or rejects with an `ApiRefusal`. */
  call<E extends JsonEndpoint>(endpoint: E, input: RequestInput<E>): Promise<EndpointResponse<E>>;
  /** Resolves to the raw response, whatever its status. */
  request<E extends Endpoint>(endpoint: E, input: RequestInput<E>): Promise<Response>;
}

function encodeBody({ body, file }: UntypedInput & { file?: File }): BodyInit | undefined {
  if (!file) {
    return body ? new Blob([JSON.stringify(body)], { type: 'application/json' }) : undefined;
  }
  const form = new FormData();
  for (const [name, value] of listParameters(body)) form.append(name, value);
  form.append('file', file);
  return form;
}

/** A typed HTTP client for tests and benchmarks. Without `token` it is signed out. */
export function createApiClient(serverUrl: string, token?: string): ApiClient {
  const request: ApiClient['request'] = (endpoint, input) =>
    fetch(serverUrl + buildUrl(endpoint, input), {
      method: endpoint.method,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      body: encodeBody(input),
    });

  return {
    request,
    async call<E extends JsonEndpoint>(endpoint: E, input: RequestInput<E>) {
      const response = await request(endpoint, input);
      const body: unknown = await response.json();
      if (!response.ok)
        throw new ApiRefusal(getEndpointKey(endpoint), response.status, body as ErrorBody);
      return endpoint.response.parse(body) as EndpointResponse<E>;
    },
  };
}
