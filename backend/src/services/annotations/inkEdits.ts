import {
  type InkEditInput,
  type InkEditResult,
  MAX_PAGE_POINTS,
  MAX_PAGE_STROKES,
  type ScorePage,
} from '@ripieno/core/contracts/annotations';
import { listStrokeChanges } from '@ripieno/core/ink/edits';
import { count, eq, sql, sum } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { getOnlyRow, isLaterEdit } from '../../db/queries';
import { annotations, strokes } from '../../db/schema/annotations';
import { RuleError } from '../../errors';
import { sendBroadcasts } from '../../realtime/broadcast';
import { capEditTime, claimClientId } from '../shared/operations';
import { assertCanAnnotate } from './access';

/** Creates or locks the page's row. */
async function incrementRevision(
  { db, clock }: Context,
  userId: string,
  scorePage: ScorePage,
): Promise<{ id: string; revision: number }> {
  const updatedAt = clock.now();
  const rows = await db
    .insert(annotations)
    .values({ userId, ...scorePage, revision: 1, updatedAt })
    .onConflictDoUpdate({
      target: [annotations.userId, annotations.partScoreId, annotations.page],
      set: { revision: sql`${annotations.revision} + 1`, updatedAt },
    })
    .returning();
  return getOnlyRow(rows);
}

/** The latest edit wins for each stroke. Resolves to whether `input` won for all of its strokes. */
async function upsertStrokes(
  transaction: Context,
  annotationId: string,
  input: InkEditInput,
): Promise<boolean> {
  const stamp = { clientId: input.clientId, editedAt: capEditTime(transaction, input.editedAt) };
  const rows = Array.from(listStrokeChanges(input), ([strokeId, content], position) => ({
    annotationId,
    strokeId,
    content,
    position,
    pointCount: content?.points.length ?? 0,
    ...stamp,
  }));
  const { rowCount } = await transaction.db
    .insert(strokes)
    .values(rows)
    .onConflictDoUpdate({
      target: [strokes.annotationId, strokes.strokeId],
      set: {
        content: sql`excluded.content`,
        position: sql`excluded.position`,
        pointCount: sql`excluded.point_count`,
        ...stamp,
      },
      setWhere: isLaterEdit(strokes),
    });
  return rowCount === rows.length;
}

async function assertWithinPageLimits({ db }: Context, annotationId: string): Promise<void> {
  const { strokeCount, pointCount } = getOnlyRow(
    await db
      .select({
        strokeCount: count(strokes.content),
        pointCount: sum(strokes.pointCount).mapWith(Number),
      })
      .from(strokes)
      .where(eq(strokes.annotationId, annotationId)),
  );
  if (strokeCount > MAX_PAGE_STROKES || pointCount > MAX_PAGE_POINTS) {
    throw new RuleError('page_full', 'This page can hold no more marks. Erase some first.');
  }
}

/** A page past the end of the current file is accepted: the edit may predate that file. */
export function saveInkEdit(
  context: Context,
  caller: Member,
  scorePage: ScorePage,
  input: InkEditInput,
): Promise<InkEditResult> {
  const { userId } = caller;
  const { add, erase, clientId } = input;
  return runTransaction(context, async (transaction) => {
    const isNew = await claimClientId(transaction, userId, clientId);
    if (!isNew || add.length + erase.length === 0) return { revision: null };
    await assertCanAnnotate(transaction, caller, scorePage.partScoreId);

    const { id, revision } = await incrementRevision(transaction, userId, scorePage);
    const isFullyApplied = await upsertStrokes(transaction, id, input);
    if (add.length > 0) await assertWithinPageLimits(transaction, id);

    const message = { type: 'ink', ...scorePage, revision, clientId } as const;
    await sendBroadcasts(transaction, { kind: 'user', userId, message });
    return { revision: isFullyApplied ? revision : null };
  });
}
