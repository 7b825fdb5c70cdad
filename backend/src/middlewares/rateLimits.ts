import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { endpoints } from '@ripieno/core';
import type { Endpoint } from '@ripieno/core/contracts/endpoint';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ThrottledError } from '../errors';
import type { Settings } from '../settings';

const WINDOW_MS = 60_000;
const KEY_DECORATOR = 'rateLimitKey';

type RateName = 'write' | 'upload' | 'document' | 'signedOutRead';

/** Counts the request against the account, or against the IP address when `userId` is undefined. */
type RateLimiter = (
  request: FastifyRequest,
  reply: FastifyReply,
  userId: string | undefined,
) => Promise<void>;

export type RateLimiters = Record<RateName, RateLimiter>;

/** An IPv6 address is reduced to its /64 prefix, because one subscriber holds all of it. */
export function getClientIp(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** Null for a signed-in read of records or of a stored file, which is not counted. */
export function getRateName(endpoint: Endpoint, isSignedIn: boolean): RateName | null {
  if (endpoint.method !== 'GET') return endpoint.upload ? 'upload' : 'write';
  if (!isSignedIn) return 'signedOutRead';
  return 'download' in endpoint && endpoint !== endpoints.getFile ? 'document' : null;
}

function createRateLimiter(app: FastifyInstance, maxPerMinute: number): RateLimiter {
  const countRequest = app.createRateLimit({ max: maxPerMinute });
  return async (request, reply, userId) => {
    request.setDecorator(KEY_DECORATOR, userId ?? getClientIp(request));
    const usage = await countRequest(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    reply.header('retry-after', usage.ttlInSeconds);
    throw new ThrottledError('That is a lot at once. Try again in a minute.');
  };
}

/** These rates protect one process and are counted in its memory. A `Throttle` spans processes. */
export async function createRateLimiters(
  app: FastifyInstance,
  { writesPerMinute }: Settings,
): Promise<RateLimiters> {
  app.decorateRequest(KEY_DECORATOR, '');
  await app.register(rateLimit, {
    global: false,
    timeWindow: WINDOW_MS,
    keyGenerator: (request) => request.getDecorator<string>(KEY_DECORATOR),
  });
  return {
    write: createRateLimiter(app, writesPerMinute),
    upload: createRateLimiter(app, 300),
    document: createRateLimiter(app, 120),
    signedOutRead: createRateLimiter(app, 6000),
  };
}
