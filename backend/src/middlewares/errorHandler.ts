import type { ErrorBody } from '@ripieno/core/contracts/common';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RequestError, TooLargeError } from '../errors';

function toRequestError(error: FastifyError | RequestError, request: FastifyRequest): RequestError {
  if (error instanceof RequestError) return error;
  if (error.statusCode === 413) return new TooLargeError('That is too much to send at once.');
  if (error.statusCode && error.statusCode < 500) {
    return new RequestError(error.statusCode, 'bad_request', error.message);
  }
  // A DrizzleQueryError's message includes the query parameters, which may be personal data.
  request.log.error({ err: error instanceof DrizzleQueryError ? error.cause : error });
  return new RequestError(500, 'internal', 'Something went wrong on our side. Please try again.');
}

export function handleError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, fields } = toRequestError(error, request);
  reply.status(status).send({ code, message, fields } satisfies ErrorBody);
}
