import { errorBodySchema } from '@ripieno/core/contracts/common';
import {
  buildUrl,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type JsonEndpoint,
  type UntypedInput,
} from '@ripieno/core/contracts/endpoint';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { setOnline } from '../stores/connection';
import { expireSession, useSessionStore } from '../stores/session';
import { ApiError, UnreachableError } from './errors';
import { recordServerTime } from './serverClock';
import { getServerUrl } from './serverUrl';

export const REQUEST_TIMEOUT_MS = 15_000;

/** `token` overrides the current session's. */
type RequestOptions = AxiosRequestConfig & { token?: string };

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().credentials?.token;
}

export function getAuthHeaders(token: string | undefined): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {};
}

export function reportUnreachable(): never {
  setOnline(false);
  throw new UnreachableError();
}

/** Throws unless the response is a success of our server, which always sends `x-server-time`. */
export function assertSuccess(
  { status, serverTime, body }: { status: number; serverTime: unknown; body: unknown },
  token: string | undefined,
): void {
  if (!serverTime) reportUnreachable();
  setOnline(true);
  if (status < 400) return;
  if (status === 401 && token) expireSession(token);
  throw new ApiError(status, errorBodySchema.safeParse(body).data ?? reportUnreachable());
}

/** Resolves to the response whatever its status. */
export function sendRequest<Body = unknown>(
  endpoint: Endpoint,
  input: UntypedInput,
  { token, ...options }: RequestOptions,
): Promise<AxiosResponse<Body>> {
  return axios
    .request<Body>({
      method: endpoint.method,
      url: getServerUrl() + buildUrl(endpoint, input),
      // Without a body, axios would label a POST as a form, which the server refuses.
      data: input.body ?? (endpoint.method === 'GET' ? undefined : {}),
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
      ...options,
      headers: { ...getAuthHeaders(token), ...options.headers },
    })
    .catch((error: unknown) => {
      if (axios.isCancel(error)) throw error;
      return reportUnreachable();
    });
}

export async function callApi<E extends JsonEndpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { token = getSessionToken(), ...options }: RequestOptions = {},
): Promise<EndpointResponse<E>> {
  const startTimeMs = Date.now();
  const { status, headers, data } = await sendRequest(endpoint, input, { token, ...options });
  const serverTime: unknown = headers['x-server-time'];
  // An older response has waited while the app was suspended, and its time is out of date.
  if (serverTime && Date.now() - startTimeMs <= REQUEST_TIMEOUT_MS) {
    recordServerTime(Number(serverTime));
  }
  assertSuccess({ status, serverTime, body: data }, token);
  return endpoint.response.parse(data) as EndpointResponse<E>;
}
