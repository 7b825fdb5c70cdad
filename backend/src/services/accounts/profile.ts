import type { User, UserUpdate } from '@ripieno/core/contracts/accounts';
import type { ServerMessage } from '@ripieno/core/contracts/socket';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/memberships';
import { type Broadcast, sendBroadcasts } from '../../realtime/broadcast';

const PROFILE_CHANGE_MESSAGE: ServerMessage = {
  type: 'invalidate',
  topics: [
    'account',
    'announcements',
    'attendance',
    'dues',
    'members',
    'performances',
    'posts',
    'rsvps',
    'stage',
  ],
};

/** Makes the user's devices, and those of their groups, refetch what shows their name or photo. */
export async function broadcastProfileChange(context: Context, userId: string): Promise<void> {
  const rows = await context.db
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), eq(memberships.status, 'active')));
  const message = PROFILE_CHANGE_MESSAGE;
  await sendBroadcasts(
    context,
    { kind: 'user', userId, message },
    ...rows.map(({ groupId }): Broadcast => ({ kind: 'group', groupId, message })),
  );
}

export async function getUser({ db }: Context, userId: string): Promise<User> {
  const row = getOnlyRow(await db.select().from(users).where(eq(users.id, userId)));
  return { ...row, authSubject: row.authSubject ?? '', createdAt: row.createdAt.toISOString() };
}

export async function updateUser(
  context: Context,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  const before = await getUser(context, userId);
  if (Object.keys(update).length === 0) return before;
  await context.db.update(users).set(update).where(eq(users.id, userId));
  const after = await getUser(context, userId);
  if (after.displayName !== before.displayName) await broadcastProfileChange(context, userId);
  return after;
}
