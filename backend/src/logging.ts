import type { FastifyServerOptions } from 'fastify';

type LoggerOptions = Exclude<FastifyServerOptions['logger'], boolean | undefined>;

/** Request logs keep only the path, because a query string can hold a token or a user's search. */
export function getLoggerOptions(level: string): LoggerOptions {
  return { level, redact: { paths: ['req.url'], censor: (url) => String(url).split('?')[0] } };
}
