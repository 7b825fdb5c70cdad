import type {
  Announcement,
  AnnouncementQuery,
  Recipient,
} from '@ripieno/core/contracts/announcements';
import type { Page } from '@ripieno/core/contracts/common';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context, Member } from '../../context';
import { users } from '../../db/schema/accounts';
import { announcementParts, announcements } from '../../db/schema/announcements';
import { inboxItems } from '../../db/schema/inbox';
import { memberships } from '../../db/schema/memberships';
import { NotFoundError } from '../../errors';
import { isActiveMemberOf } from '../members/access';
import { matchesText, parseTextQuery } from '../search/textQuery';
import { formatGroupTime } from '../shared/groupTime';
import {
  buildPage,
  buildSinglePage,
  decodeCursor,
  MIN_UUID,
  timeCursorSchema,
} from '../shared/pagination';

const DEFAULT_PAGE_SIZE = 30;

const cursorSchema = z.object({ isPinned: z.boolean(), keyset: timeCursorSchema });

const partNames = sql<string[]>`array(
  select ${announcementParts.part} from ${announcementParts}
  where ${announcementParts.announcementId} = ${announcements.id} order by 1)`;

/**
 * Besides what they received, members see what was sent to everyone or their part before they
 * joined, and tied guests the pinned announcement for everyone.
 */
function isVisibleTo({ role, userId, part, guestPerformanceId }: Member): SQL | undefined {
  if (role === 'manager') return undefined;
  const isRecipient = sql`exists (
    select from ${inboxItems}
    where ${inboxItems.notificationId} = ${announcements.id} and ${inboxItems.userId} = ${userId})`;
  return guestPerformanceId
    ? sql`((${announcements.isForEveryone} and ${announcements.isPinned}) or ${isRecipient})`
    : sql`(${announcements.isForEveryone} or ${part} = any(${partNames}) or ${isRecipient})`;
}

async function selectAnnouncements(
  { db }: Context,
  caller: Member,
  condition: SQL | undefined,
  rowLimit: number,
): Promise<{ item: Announcement; sentAt: Date }[]> {
  const rows = await db
    .select({ announcement: announcements, parts: partNames, authorName: users.displayName })
    .from(announcements)
    .leftJoin(users, eq(users.id, announcements.authorId))
    .where(and(eq(announcements.groupId, caller.groupId), isVisibleTo(caller), condition))
    .orderBy(desc(announcements.isPinned), desc(announcements.sentAt), desc(announcements.id))
    .limit(rowLimit);
  return rows.map(({ announcement, ...names }) => ({
    item: {
      ...announcement,
      ...names,
      sentAt: formatGroupTime(announcement.sentAt, caller.timeZone),
    },
    sentAt: announcement.sentAt,
  }));
}

export async function listAnnouncements(
  context: Context,
  caller: Member,
  { q, cursor, limit = DEFAULT_PAGE_SIZE }: AnnouncementQuery,
): Promise<Page<Announcement>> {
  const after = decodeCursor(cursorSchema, cursor) ?? {
    isPinned: true,
    keyset: ['infinity', MIN_UUID],
  };
  const [cursorTime, cursorId] = after.keyset;
  const condition = and(
    matchesText(announcements.tokens, await parseTextQuery(context, q)),
    sql`(${announcements.isPinned}, ${announcements.sentAt}, ${announcements.id})
      < (${after.isPinned}::boolean, ${cursorTime}::timestamptz, ${cursorId}::uuid)`,
  );
  return buildPage(await selectAnnouncements(context, caller, condition, limit + 1), limit, {
    toItem: ({ item }) => item,
    toKeyset: ({ item, sentAt }) => ({ isPinned: item.isPinned, keyset: [sentAt, item.id] }),
  });
}

export async function getAnnouncement(
  context: Context,
  caller: Member,
  announcementId: string,
): Promise<Announcement> {
  const [row] = await selectAnnouncements(context, caller, eq(announcements.id, announcementId), 1);
  if (!row) throw new NotFoundError('announcement');
  return row.item;
}

export async function listRecipients(
  { db }: Context,
  groupId: string,
  announcementId: string,
): Promise<Page<Recipient>> {
  return buildSinglePage(
    await db
      .select({
        userId: users.id,
        displayName: users.displayName,
        part: memberships.part,
        isRead: sql<boolean>`${inboxItems.readAt} is not null`,
      })
      .from(inboxItems)
      .innerJoin(users, eq(users.id, inboxItems.userId))
      .innerJoin(memberships, and(isActiveMemberOf(groupId), eq(memberships.userId, users.id)))
      .where(eq(inboxItems.notificationId, announcementId))
      .orderBy(users.displayName),
  );
}
