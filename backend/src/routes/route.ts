import type { Endpoint, JsonEndpoint, ParsedInput } from '@ripieno/core/contracts/endpoint';
import type { z } from 'zod';
import type { Context, Member, UserCaller } from '../context';
import type { Download, UploadedFile } from '../media/transfer';

interface CallerByAccess {
  public: UserCaller | null;
  user: UserCaller;
  member: Member;
  manager: Member;
}

type HandlerInput<E extends Endpoint> = ParsedInput<E> & {
  context: Context;
  caller: CallerByAccess[E['access']];
  getClientIp: () => string;
  file: E extends { upload: object } ? UploadedFile : undefined;
};

/** The handler of an endpoint that responds with `okSchema` returns nothing. */
type JsonResult<Response> = [Response] extends [{ ok: true }] ? void : Response;

type HandlerResult<E extends Endpoint> = E extends JsonEndpoint
  ? JsonResult<z.input<E['response']>>
  : Download;

export interface Route {
  endpoint: Endpoint;
  handle(input: object): unknown;
}

export function bindEndpoint<E extends Endpoint>(
  endpoint: E,
  handle: (input: HandlerInput<E>) => HandlerResult<E> | Promise<HandlerResult<E>>,
): Route {
  return { endpoint, handle };
}
