import type { Announcement, AnnouncementInput } from '@ripieno/core/contracts/announcements';
import { and, eq } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { equalsAny, getOnlyRow } from '../../db/queries';
import { announcementParts, announcements } from '../../db/schema/announcements';
import { notifications } from '../../db/schema/inbox';
import { memberships } from '../../db/schema/memberships';
import { FieldError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { lockGroup } from '../groups/lockGroup';
import { resolvePartNames } from '../groups/parts';
import { notifyOtherMembers } from '../inbox/notifyUsers';
import { buildSearchVector } from '../search/searchVector';
import { claimClientId } from '../shared/operations';
import { getAnnouncement } from './readAnnouncements';

async function storeAnnouncement(
  transaction: Context,
  { groupId, userId: authorId }: Member,
  { title, body, clientId, parts = [] }: AnnouncementInput,
): Promise<string> {
  const { db, clock } = transaction;
  const isForEveryone = parts.length === 0;
  const partNames = await resolvePartNames(transaction, groupId, parts, 'parts');
  const tokens = buildSearchVector([title, body]);
  const { id } = getOnlyRow(
    await db
      .insert(announcements)
      .values({
        groupId,
        title,
        body,
        tokens,
        isForEveryone,
        authorId,
        clientId,
        sentAt: clock.now(),
      })
      .returning({ id: announcements.id }),
  );
  if (!isForEveryone)
    await db
      .insert(announcementParts)
      .values(partNames.map((part) => ({ announcementId: id, groupId, part })));

  const filter = isForEveryone ? undefined : equalsAny(memberships.part, partNames);
  await notifyOtherMembers(
    transaction,
    { authorId, filter },
    {
      id,
      kind: 'announcement',
      groupId,
      title,
      body,
      link: `/announcements/${id}`,
    },
  );
  await broadcastInvalidation(transaction, { groupId }, ['announcements']);
  return id;
}

async function findSentAnnouncementId(
  { db }: Context,
  authorId: string,
  clientId: string,
): Promise<string> {
  const [row] = await db
    .select({ id: announcements.id })
    .from(announcements)
    .where(and(eq(announcements.authorId, authorId), eq(announcements.clientId, clientId)));
  if (!row) throw new FieldError('clientId', 'This clientId belongs to a different operation.');
  return row.id;
}

export function sendAnnouncement(
  context: Context,
  caller: Member,
  input: AnnouncementInput,
): Promise<Announcement> {
  return runTransaction(context, async (transaction) => {
    const isNew = await claimClientId(transaction, caller.userId, input.clientId);
    const id = isNew
      ? await storeAnnouncement(transaction, caller, input)
      : await findSentAnnouncementId(transaction, caller.userId, input.clientId);
    return getAnnouncement(transaction, caller, id);
  });
}

export function pinAnnouncement(
  context: Context,
  caller: Member,
  announcementId: string,
  isPinned: boolean,
): Promise<Announcement> {
  const { groupId } = caller;
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockGroup(transaction, groupId);
    if (isPinned) {
      await db
        .update(announcements)
        .set({ isPinned: false })
        .where(and(eq(announcements.groupId, groupId), announcements.isPinned));
    }
    await db.update(announcements).set({ isPinned }).where(eq(announcements.id, announcementId));
    await broadcastInvalidation(transaction, { groupId }, ['announcements']);
    return getAnnouncement(transaction, caller, announcementId);
  });
}

export function deleteAnnouncement(
  context: Context,
  groupId: string,
  announcementId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await transaction.db.delete(announcements).where(eq(announcements.id, announcementId));
    await transaction.db.delete(notifications).where(eq(notifications.id, announcementId));
    await broadcastInvalidation(transaction, { groupId }, ['announcements', 'inbox']);
  });
}
