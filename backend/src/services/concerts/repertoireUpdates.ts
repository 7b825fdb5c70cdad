import { and, eq, inArray, isNull, not, notInArray, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { equalsAny } from '../../db/queries';
import { events } from '../../db/schema/events';
import { performances, programItems } from '../../db/schema/performances';
import { repertoire } from '../../db/schema/works';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { hasPerformanceEnded, isPerformanceEvent } from './readConcerts';

// A group's repertoire entries follow its concerts, so that a manager enters nothing twice.

async function updateEntries(
  transaction: Context,
  groupId: string,
  changes: Partial<typeof repertoire.$inferInsert>,
  conditions: SQL[],
): Promise<void> {
  const { rowCount } = await transaction.db
    .update(repertoire)
    .set(changes)
    .where(and(eq(repertoire.groupId, groupId), ...conditions));
  if (rowCount) await broadcastInvalidation(transaction, { groupId }, ['repertoire']);
}

/** A subquery for the works of the `performances` that match `condition` and are not cancelled. */
function selectProgrammedWorkIds(condition: SQL): SQL {
  return sql`(
    select ${programItems.workId} from ${performances}
    join ${events} on ${isPerformanceEvent} and not ${events.isCancelled}
    join ${programItems} on ${programItems.performanceId} = ${performances.id}
    where ${programItems.workId} is not null and ${condition})`;
}

export function saveMissingInstrumentation(
  transaction: Context,
  groupId: string,
  workIds: string[],
  instrumentation: string,
): Promise<void> {
  return updateEntries(transaction, groupId, { instrumentation }, [
    equalsAny(repertoire.workId, workIds),
    eq(repertoire.instrumentation, ''),
  ]);
}

export function saveMissingDuration(
  transaction: Context,
  groupId: string,
  workId: string,
  durationMinutes: number,
): Promise<void> {
  return updateEntries(transaction, groupId, { durationMinutes }, [
    eq(repertoire.workId, workId),
    isNull(repertoire.durationMinutes),
  ]);
}

export function markWorkRehearsing(
  transaction: Context,
  groupId: string,
  workId: string,
): Promise<void> {
  return updateEntries(transaction, groupId, { status: 'rehearsing' }, [
    eq(repertoire.workId, workId),
  ]);
}

/** A work that is also in an upcoming programme keeps its status. */
export function markWorksPerformed(
  transaction: Context,
  groupId: string,
  performanceIds: string[],
): Promise<void> {
  const isUpcoming = sql`${performances.groupId} = ${groupId} and ${not(hasPerformanceEnded(transaction))}`;
  return updateEntries(transaction, groupId, { status: 'performed' }, [
    inArray(repertoire.workId, selectProgrammedWorkIds(equalsAny(performances.id, performanceIds))),
    notInArray(repertoire.workId, selectProgrammedWorkIds(isUpcoming)),
  ]);
}
