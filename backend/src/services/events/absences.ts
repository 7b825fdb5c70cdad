import type { Page } from '@ripieno/core/contracts/common';
import type { Absence, AbsenceInput } from '@ripieno/core/contracts/replies';
import type { ServerMessage } from '@ripieno/core/contracts/socket';
import { getDateAtOffset } from '@ripieno/core/rules/wallClock';
import { and, eq, gte } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { absences } from '../../db/schema/events';
import { groups } from '../../db/schema/groups';
import { memberships } from '../../db/schema/memberships';
import { FieldError, NotFoundError, RuleError } from '../../errors';
import { type Broadcast, sendBroadcasts } from '../../realtime/broadcast';
import { isActiveMemberOf } from '../members/access';
import { buildSinglePage } from '../shared/pagination';
import { refreshUpcomingRsvpCounts } from './rsvpCounts';

const MAX_ABSENCE_COUNT = 50;
const EARLIEST_UTC_OFFSET_MINUTES = -12 * 60;

/**
 * An absence can span groups in several time zones, so this uses the date at the earliest UTC
 * offset.
 */
function getEarliestToday({ clock }: Context): string {
  return getDateAtOffset(clock.now(), EARLIEST_UTC_OFFSET_MINUTES);
}

/** `lockGroup` for all of a user's groups, in id order so that two users cannot deadlock. */
async function lockUserGroups(transaction: Context, userId: string): Promise<string[]> {
  const rows = await transaction.db
    .select({ id: groups.id })
    .from(groups)
    .innerJoin(memberships, and(isActiveMemberOf(groups.id), eq(memberships.userId, userId)))
    .orderBy(groups.id)
    .for('no key update', { of: groups });
  return rows.map((row) => row.id);
}

async function propagateAbsenceChange(transaction: Context, groupIds: string[]): Promise<void> {
  await refreshUpcomingRsvpCounts(transaction, ...groupIds);
  const message: ServerMessage = { type: 'invalidate', topics: ['events', 'rsvps'] };
  await sendBroadcasts(
    transaction,
    ...groupIds.map((groupId): Broadcast => ({ kind: 'group', groupId, message })),
  );
}

export async function listAbsences(context: Context, userId: string): Promise<Page<Absence>> {
  return buildSinglePage(
    await context.db
      .select()
      .from(absences)
      .where(and(eq(absences.userId, userId), gte(absences.endsOn, getEarliestToday(context))))
      .orderBy(absences.startsOn, absences.id),
  );
}

export function createAbsence(
  context: Context,
  userId: string,
  { reason = '', ...input }: AbsenceInput,
): Promise<Absence> {
  return runTransaction(context, async (transaction) => {
    if (input.endsOn < getEarliestToday(context)) {
      throw new FieldError('endsOn', 'Choose today or a later day.');
    }
    const groupIds = await lockUserGroups(transaction, userId);
    if (input.groupId && !groupIds.includes(input.groupId)) {
      throw new FieldError('groupId', 'Choose one of your groups.');
    }
    if ((await listAbsences(transaction, userId)).items.length >= MAX_ABSENCE_COUNT) {
      const message = `You can keep ${MAX_ABSENCE_COUNT} times away. Remove one first.`;
      throw new RuleError('too_many_absences', message);
    }
    const rows = await transaction.db
      .insert(absences)
      .values({ ...input, reason, userId, createdAt: context.clock.now() })
      .returning();
    await propagateAbsenceChange(transaction, groupIds);
    return getOnlyRow(rows);
  });
}

export function deleteAbsence(context: Context, userId: string, absenceId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const groupIds = await lockUserGroups(transaction, userId);
    const { rowCount } = await transaction.db
      .delete(absences)
      .where(and(eq(absences.id, absenceId), eq(absences.userId, userId)));
    if (rowCount === 0) throw new NotFoundError('time away');
    await propagateAbsenceChange(transaction, groupIds);
  });
}
