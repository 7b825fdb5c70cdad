import type {
  RepertoireAddition,
  RepertoireEntry,
  RepertoireStatus,
  RepertoireUpdate,
} from '@ripieno/core/contracts/repertoire';
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { equalsAny } from '../../db/queries';
import { performances, programItems } from '../../db/schema/performances';
import { partScores } from '../../db/schema/scores';
import { repertoire, works } from '../../db/schema/works';
import { FieldError, RuleError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { reindexGroup } from '../browse/reindexGroup';
import { lockGroup } from '../groups/lockGroup';
import { ensureGroupWork, isUsableByGroup, renameGroupWork } from './groupWorks';
import { getRepertoireEntry } from './readRepertoire';

function isEntry(groupId: string, workId: string): SQL | undefined {
  return and(eq(repertoire.groupId, groupId), eq(repertoire.workId, workId));
}

/**
 * Adds works with a copy of their length, movements and instrumentation. Existing entries are left
 * as they are, and another group's own work is refused.
 */
export async function addToRepertoire(
  transaction: Context,
  groupId: string,
  workIds: string[],
  status: RepertoireStatus = 'rehearsing',
): Promise<void> {
  const isRequested = and(equalsAny(works.id, workIds), isUsableByGroup(groupId));
  if ((await transaction.db.$count(works, isRequested)) < new Set(workIds).size) {
    throw new FieldError('workId', 'Choose a work from the catalogue or your own repertoire.');
  }
  await transaction.db.execute(sql`
    insert into ${repertoire} (group_id, work_id, status, duration_minutes, movements, instrumentation)
    select ${groupId}, id, ${status}, duration_minutes, movements, instrumentation
    from ${works} where ${isRequested} order by id
    on conflict do nothing`);
  await broadcastInvalidation(transaction, { groupId }, ['repertoire', 'scores']);
}

export async function assertInRepertoire(
  { db }: Context,
  groupId: string,
  workId: string,
): Promise<void> {
  if ((await db.$count(repertoire, isEntry(groupId, workId))) === 0) {
    throw new FieldError('workId', 'Choose a work from this group’s repertoire.');
  }
}

async function resolveAddition(
  transaction: Context,
  groupId: string,
  { workId, title, composer, catalogNo }: RepertoireAddition,
): Promise<string> {
  if (workId) return workId;
  if (!title) throw new FieldError('title', 'Choose a work, or enter its title.');
  if (!composer) throw new FieldError('composer', 'Enter the composer, or “Traditional”.');
  return ensureGroupWork(transaction, groupId, { title, composer, catalogNo });
}

export function addRepertoireWork(
  context: Context,
  caller: Member,
  addition: RepertoireAddition,
): Promise<RepertoireEntry> {
  const { groupId } = caller;
  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, groupId);
    const workId = await resolveAddition(transaction, groupId, addition);
    await addToRepertoire(transaction, groupId, [workId], addition.status);
    return getRepertoireEntry(transaction, caller, workId);
  });
}

export function updateRepertoireEntry(
  context: Context,
  caller: Member,
  workId: string,
  { name, ...details }: RepertoireUpdate,
): Promise<RepertoireEntry> {
  const { groupId } = caller;
  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, groupId);
    const { status } = await getRepertoireEntry(transaction, caller, workId);
    if (name) {
      await renameGroupWork(transaction, groupId, workId, name);
      await reindexGroup(transaction, groupId);
    }
    await transaction.db
      .update(repertoire)
      .set({ status, ...details })
      .where(isEntry(groupId, workId));
    await broadcastInvalidation(transaction, { groupId }, ['repertoire', 'scores', 'performances']);
    return getRepertoireEntry(transaction, caller, workId);
  });
}

export function removeRepertoireEntry(
  context: Context,
  { groupId }: Member,
  workId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockGroup(transaction, groupId);
    const [performance] = await transaction.db
      .select({ title: performances.title })
      .from(programItems)
      .innerJoin(performances, eq(performances.id, programItems.performanceId))
      .where(and(eq(performances.groupId, groupId), eq(programItems.workId, workId)))
      .limit(1);
    if (performance) {
      const message = `This work is in the programme of “${performance.title}”, so it stays in the repertoire.`;
      throw new RuleError('work_in_use', message);
    }
    const hasFile = and(
      eq(partScores.groupId, groupId),
      eq(partScores.workId, workId),
      isNull(partScores.removedAt),
    );
    if ((await transaction.db.$count(partScores, hasFile)) > 0) {
      throw new RuleError('work_in_use', 'This work has files. Remove them first.');
    }
    await transaction.db.delete(repertoire).where(isEntry(groupId, workId));
    await broadcastInvalidation(transaction, { groupId }, ['repertoire', 'scores']);
  });
}
