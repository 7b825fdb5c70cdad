import { timingSafeEqual } from 'node:crypto';
import type { NotificationSettings } from '@ripieno/core/contracts/inbox';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { NotFoundError } from '../../errors';
import { computeSignature } from '../shared/signatures';

const settingsColumns = { mutedKinds: users.mutedKinds, isMailEnabled: users.isMailEnabled };

export async function getNotificationSettings(
  { db }: Context,
  userId: string,
): Promise<NotificationSettings> {
  return getOnlyRow(await db.select(settingsColumns).from(users).where(eq(users.id, userId)));
}

export async function saveNotificationSettings(
  { db }: Context,
  userId: string,
  settings: NotificationSettings,
): Promise<NotificationSettings> {
  return getOnlyRow(
    await db.update(users).set(settings).where(eq(users.id, userId)).returning(settingsColumns),
  );
}

export function createUnsubscribeToken(context: Context, userId: string): string {
  return `${userId}_${computeSignature(context, 'unsubscribe', userId)}`;
}

export async function unsubscribeFromMail(context: Context, token: string): Promise<void> {
  const [userId = ''] = token.split('_');
  const actual = Buffer.from(token);
  const expected = Buffer.from(createUnsubscribeToken(context, userId));
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected))
    throw new NotFoundError('link');
  await context.db.update(users).set({ isMailEnabled: false }).where(eq(users.id, userId));
}
