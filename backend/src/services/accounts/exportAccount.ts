import { eq, getTableColumns } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { annotations, bookmarks, strokes } from '../../db/schema/annotations';
import { attendance } from '../../db/schema/attendance';
import { comments, posts } from '../../db/schema/community';
import { charges, duesItems } from '../../db/schema/dues';
import { absences, events, rsvps } from '../../db/schema/events';
import { groups } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { workAlerts } from '../../db/schema/workAlerts';
import { works } from '../../db/schema/works';
import type { Download } from '../../media/transfer';
import { listBlockedUsers } from '../community/blocks';
import { listPerformanceRecord } from '../concerts/performanceRecord';
import { listPracticeEntries } from '../practice/practiceEntries';
import { listMyApplications } from '../recruitment/readApplications';
import { getUser } from './profile';

const NO_LIMIT = 1_000_000;

/** Everything that is stored about the user, as JSON. It holds nothing of other members. */
export async function exportAccount(context: Context, userId: string): Promise<Download> {
  const { db } = context;
  const selectOwnRows = (table: PgTable, userColumn: AnyPgColumn): Promise<unknown[]> =>
    db.select().from(table).where(eq(userColumn, userId));
  const eventColumns = { groupId: events.groupId, event: events.title, startsAt: events.startsAt };

  const data = {
    exportedAt: context.clock.now(),
    profile: await getUser(context, userId),
    memberships: await db
      .select({
        groupId: groups.id,
        group: groups.name,
        role: memberships.role,
        part: memberships.part,
        status: memberships.status,
        joinedAt: memberships.joinedAt,
      })
      .from(memberships)
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .where(eq(memberships.userId, userId)),
    answers: await db
      .select({ ...eventColumns, answer: rsvps.answer, reason: rsvps.reason })
      .from(rsvps)
      .innerJoin(events, eq(events.id, rsvps.eventId))
      .where(eq(rsvps.userId, userId)),
    attendance: await db
      .select({ ...eventColumns, mark: attendance.mark })
      .from(attendance)
      .innerJoin(events, eq(events.id, attendance.eventId))
      .where(eq(attendance.userId, userId)),
    charges: await db
      .select({
        ...getTableColumns(charges),
        groupId: duesItems.groupId,
        item: duesItems.name,
        currency: duesItems.currency,
      })
      .from(charges)
      .innerJoin(duesItems, eq(duesItems.id, charges.itemId))
      .where(eq(charges.userId, userId)),
    workAlerts: await db
      .select({ composer: works.composer, title: works.title })
      .from(workAlerts)
      .innerJoin(works, eq(works.id, workAlerts.workId))
      .where(eq(workAlerts.userId, userId)),
    performances: (await listPerformanceRecord(context, userId, { limit: NO_LIMIT })).items,
    practice: (await listPracticeEntries(context, userId)).items,
    applications: (await listMyApplications(context, userId)).items,
    blockedPeople: (await listBlockedUsers(context, userId)).items,
    absences: await selectOwnRows(absences, absences.userId),
    posts: await selectOwnRows(posts, posts.authorId),
    comments: await selectOwnRows(comments, comments.authorId),
    bookmarks: await selectOwnRows(bookmarks, bookmarks.userId),
    strokes: await db
      .select({ partScoreId: annotations.partScoreId, page: annotations.page, stroke: strokes })
      .from(annotations)
      .innerJoin(strokes, eq(strokes.annotationId, annotations.id))
      .where(eq(annotations.userId, userId)),
  };
  return { fileName: 'My Ripieno data.json', content: JSON.stringify(data) };
}
