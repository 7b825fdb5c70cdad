import type { FastifyBaseLogger } from 'fastify';
import { Logger } from 'graphile-worker';

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function createJobLogger(log: FastifyBaseLogger): Logger {
  return new Logger(() => (level, message) => log[LOG_LEVELS[level]](message));
}
