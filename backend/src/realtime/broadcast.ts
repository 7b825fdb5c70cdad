import type { ServerMessage } from '@ripieno/core/contracts/socket';
import type { Topic } from '@ripieno/core/contracts/topics';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { definePreparedQuery } from '../db/queries';

export const BROADCAST_CHANNEL = 'ripieno';

/** Sent between server processes by NOTIFY, whose payload must stay under 8,000 bytes. */
export type Broadcast =
  | {
      kind: 'group';
      groupId: string;
      /** When present, guests tied to a different performance do not receive the message. */
      performanceId?: string | null;
      message: ServerMessage;
    }
  | { kind: 'user'; userId: string; message: ServerMessage }
  | { kind: 'notification'; notificationId: string }
  | { kind: 'sessionRevoked'; userId: string; tokenHash: string };

const getNotifyQuery = definePreparedQuery((db) =>
  db
    .select({ result: sql`pg_notify(${BROADCAST_CHANNEL}, payload)` })
    .from(sql`unnest(${sql.placeholder('payloads')}::text[]) as payload`)
    .prepare('notify'),
);

/** Inside a transaction, PostgreSQL delivers the broadcasts on commit and never on rollback. */
export async function sendBroadcasts({ db }: Context, ...broadcasts: Broadcast[]): Promise<void> {
  const payloads = broadcasts.map((entry) => JSON.stringify(entry));
  await getNotifyQuery(db).execute({ payloads });
}

/** Tells the devices of a group's members, or of one user, to refetch `topics`. */
export function broadcastInvalidation(
  context: Context,
  audience: { groupId: string } | { userId: string },
  topics: Topic[],
): Promise<void> {
  const message: ServerMessage = { type: 'invalidate', topics };
  return sendBroadcasts(
    context,
    'groupId' in audience
      ? { kind: 'group', groupId: audience.groupId, message }
      : { kind: 'user', userId: audience.userId, message },
  );
}
