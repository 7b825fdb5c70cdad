import type { FastifyRequest, FastifyServerOptions } from 'fastify';

type LoggerOptions = Exclude<FastifyServerOptions['logger'], boolean | undefined>;

/** A request is logged by its route pattern, because a URL can hold a code, a token or a search. */
export function getLoggerOptions(level: string): LoggerOptions {
  return {
    level,
    serializers: {
      req: ({ method, routeOptions }: FastifyRequest) => ({ method, url: routeOptions.url }),
    },
  };
}
