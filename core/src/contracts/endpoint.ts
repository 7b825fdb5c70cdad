import type { z } from 'zod';
import type { Topic } from './topics';

export const API_PREFIX = '/v1';

/**
 * Who may call an endpoint. `member` and `manager` are checked in the group that owns the record
 * named by the first path parameter.
 */
type Access = 'public' | 'user' | 'member' | 'manager';

interface EndpointBase {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  topic: Topic;
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Makes the request multipart: one part named `file`, with `body` as its text fields. */
  upload?: { maxMegabytes: number };
  /** Topics that the app refetches after a successful call. */
  invalidates?: readonly Topic[];
}

export interface JsonEndpoint extends EndpointBase {
  response: z.ZodType;
}

export interface DownloadEndpoint extends EndpointBase {
  /** Media type of the file that the endpoint responds with. */
  download: string;
}

export type Endpoint = JsonEndpoint | DownloadEndpoint;

type InputName = 'params' | 'query' | 'body';

/** What a client passes: `params`, `query` and `body`, as far as the endpoint declares them. */
export type EndpointInput<E extends Endpoint> = {
  [Name in InputName & keyof E]: z.input<E[Name]>;
};

/** The same inputs after validation, as a handler receives them. */
export type ParsedInput<E extends Endpoint> = {
  [Name in InputName & keyof E]: z.output<E[Name]>;
};

export type EndpointResponse<E extends JsonEndpoint> = z.output<E['response']>;

/** `EndpointInput` without its endpoint, for code that transports any call. */
export type UntypedInput = Partial<Record<InputName, unknown>>;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

/** Identifies an endpoint in stored data, for example `PUT /events/:eventId/rsvp`. */
export function getEndpointKey(endpoint: Endpoint): string {
  return `${endpoint.method} ${endpoint.path}`;
}

/** Flattens query or multipart fields to name-value pairs. An array value repeats its name. */
export function listParameters(fields: unknown): [string, string][] {
  return Object.entries(fields ?? {}).flatMap(([name, value]) =>
    [value]
      .flat()
      .filter((item) => item !== undefined && item !== null)
      .map((item): [string, string] => [name, String(item)]),
  );
}

/** Builds the path and query string of a call. */
export function buildUrl(endpoint: Endpoint, { params, query }: UntypedInput): string {
  const paramValues = new Map(listParameters(params));
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(paramValues.get(name) ?? ''),
  );
  const queryString = new URLSearchParams(listParameters(query)).toString();
  return `${API_PREFIX}${path}${queryString ? `?${queryString}` : ''}`;
}
