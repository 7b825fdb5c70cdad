import type { User, UserUpdate } from '@ripieno/core/contracts/accounts';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { users } from '../../db/schema/accounts';

export async function getUser({ db }: Context, userId: string): Promise<User> {
  const row = getOnlyRow(await db.select().from(users).where(eq(users.id, userId)));
  return { ...row, authSubject: row.authSubject ?? '', createdAt: row.createdAt.toISOString() };
}

export async function updateUser(
  context: Context,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  if (Object.keys(update).length > 0) {
    await context.db.update(users).set(update).where(eq(users.id, userId));
  }
  return getUser(context, userId);
}
