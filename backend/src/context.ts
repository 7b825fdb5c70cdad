import type { Role } from '@ripieno/core/contracts/groups';
import type { FastifyBaseLogger } from 'fastify';
import { type Database, withTransaction } from './db/database';
import type { Clock } from './ports/clock';
import type { MailSender } from './ports/mailSender';
import type { SmsSender } from './ports/smsSender';
import type { Settings } from './settings';

/** What an entry point hands to `buildServer`. */
export interface ServerDependencies {
  settings: Settings;
  clock: Clock;
  mailSender: MailSender;
  smsSender: SmsSender | null;
}

/** The first parameter of every service function. */
export interface Context extends ServerDependencies {
  db: Database;
  log: FastifyBaseLogger;
}

export interface UserCaller {
  userId: string;
  tokenHash: string;
}

/** A caller's active membership in the group that a request addresses. */
export interface Member {
  userId: string;
  groupId: string;
  role: Role;
  part: string | null;
  guestPerformanceId: string | null;
  timeZone: string;
}

/** Runs `operation` with a context whose `db` is one transaction. */
export function runTransaction<Result>(
  context: Context,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  return withTransaction(context.db, (db) => operation({ ...context, db }));
}
