import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { performances } from '../../db/schema/performances';
import { FieldError } from '../../errors';

interface MirroredFields {
  title: string;
  startsAt: Date;
  venue: string;
}

/** Creates the draft performance of a new `performance` event and returns its id. */
export async function createLinkedPerformance(
  transaction: Context,
  group: { id: string; region: string },
  { title, startsAt, venue }: MirroredFields,
): Promise<string> {
  const rows = await transaction.db
    .insert(performances)
    .values({ groupId: group.id, region: group.region, title, date: startsAt, venue })
    .returning({ id: performances.id });
  return getOnlyRow(rows).id;
}

export async function updateLinkedPerformance(
  transaction: Context,
  performanceId: string,
  { title, startsAt, venue }: MirroredFields,
): Promise<void> {
  await transaction.db
    .update(performances)
    .set({ title, date: startsAt, venue })
    .where(eq(performances.id, performanceId));
}

export async function assertGroupPerformance(
  { db }: Context,
  groupId: string,
  performanceId: string,
): Promise<void> {
  const isOwn = and(eq(performances.id, performanceId), eq(performances.groupId, groupId));
  if ((await db.$count(performances, isOwn)) === 0) {
    throw new FieldError('performanceId', 'Choose one of this group’s concerts.');
  }
}
