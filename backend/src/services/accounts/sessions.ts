import { hash, randomBytes } from 'node:crypto';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { eq, type SQL, sql } from 'drizzle-orm';
import { type Context, runTransaction, type UserCaller } from '../../context';
import { definePreparedQuery } from '../../db/queries';
import { sessions } from '../../db/schema/accounts';
import { UnauthorizedError } from '../../errors';
import { sendBroadcasts } from '../../realtime/broadcast';

export const SESSION_LIFETIME_MS = 90 * millisecondsInDay;

const getSessionQuery = definePreparedQuery((db) =>
  db
    .select({ userId: sessions.userId, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the token, which is stored only as a hash. */
export async function createSession({ db, clock }: Context, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: clock.now() });
  return token;
}

/**
 * Refuses an expired session. Extends a valid one at most hourly, so that most requests write
 * nothing.
 */
export async function renewSession(
  { db, clock }: Context,
  tokenHash: string,
  lastUsedAt: Date,
): Promise<void> {
  const now = clock.now();
  const idleMs = now.getTime() - lastUsedAt.getTime();
  if (idleMs > SESSION_LIFETIME_MS) throw new UnauthorizedError();
  if (idleMs > millisecondsInHour) {
    await db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.tokenHash, tokenHash));
  }
}

export async function authenticateToken(context: Context, token: string): Promise<UserCaller> {
  const tokenHash = hashToken(token);
  const [session] = await getSessionQuery(context.db).execute({ tokenHash });
  if (!session) throw new UnauthorizedError();
  await renewSession(context, tokenHash, session.lastUsedAt);
  return { userId: session.userId, tokenHash };
}

function revokeSessions(context: Context, condition: SQL): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const revoked = await transaction.db
      .delete(sessions)
      .where(condition)
      .returning({ userId: sessions.userId, tokenHash: sessions.tokenHash });
    await sendBroadcasts(
      transaction,
      ...revoked.map((session) => ({ kind: 'sessionRevoked' as const, ...session })),
    );
  });
}

export function deleteSession(context: Context, { tokenHash }: UserCaller): Promise<void> {
  return revokeSessions(context, eq(sessions.tokenHash, tokenHash));
}

export function deleteAllSessions(context: Context, userId: string): Promise<void> {
  return revokeSessions(context, eq(sessions.userId, userId));
}
