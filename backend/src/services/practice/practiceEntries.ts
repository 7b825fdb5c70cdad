import type { EditStamp, Page } from '@ripieno/core/contracts/common';
import {
  type PracticeEntry,
  practiceEntrySchema,
  type StoredPracticeEntry,
} from '@ripieno/core/contracts/practice';
import { FUTURE_PRACTICE_MESSAGE, mergePracticeEntries } from '@ripieno/core/rules/practice';
import { getDateAtOffset } from '@ripieno/core/rules/wallClock';
import { and, desc, eq, gt } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { getOnlyRow, isLaterEdit } from '../../db/queries';
import { practiceEntries } from '../../db/schema/practice';
import { FieldError } from '../../errors';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { capEditTime, claimClientId } from '../shared/operations';
import { buildSinglePage } from '../shared/pagination';

// The date is the device's, so it is in the future only once it is ahead of every time zone.
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const EMPTY_FIELDS = { minutes: 0, pieces: '', note: '' };

type EntryRow = typeof practiceEntries.$inferSelect;
type Edit = PracticeEntry & EditStamp;

export async function listPracticeEntries(
  { db }: Context,
  userId: string,
): Promise<Page<StoredPracticeEntry>> {
  return buildSinglePage(
    await db
      .select()
      .from(practiceEntries)
      .where(and(eq(practiceEntries.userId, userId), gt(practiceEntries.minutes, 0)))
      .orderBy(desc(practiceEntries.date)),
  );
}

/** Reads the day's row, creating an empty one if needed, and locks it until the transaction ends. */
async function lockEntry({ db }: Context, userId: string, date: string): Promise<EntryRow> {
  return getOnlyRow(
    await db
      .insert(practiceEntries)
      .values({ userId, date, ...EMPTY_FIELDS, editedAt: new Date(0), clientId: '' })
      .onConflictDoUpdate({ target: [practiceEntries.userId, practiceEntries.date], set: { date } })
      .returning(),
  );
}

function editEntry(
  context: Context,
  userId: string,
  { date, clientId }: Edit,
  applyEdit: (transaction: Context, row: EntryRow) => Promise<unknown>,
): Promise<StoredPracticeEntry> {
  return runTransaction(context, async (transaction) => {
    if (date > getDateAtOffset(context.clock.now(), MAX_UTC_OFFSET_MINUTES))
      throw new FieldError('date', FUTURE_PRACTICE_MESSAGE);
    if (await claimClientId(transaction, userId, clientId)) {
      await applyEdit(transaction, await lockEntry(transaction, userId, date));
      await broadcastInvalidation(transaction, { userId }, ['practice']);
    }
    return lockEntry(transaction, userId, date);
  });
}

/** An addition is applied regardless of its `editedAt`, so that no minutes are lost. */
export function addPractice(
  context: Context,
  userId: string,
  edit: Edit,
): Promise<StoredPracticeEntry> {
  return editEntry(context, userId, edit, async ({ db }, row) => {
    const merged = mergePracticeEntries(row, edit);
    const [issue] = practiceEntrySchema.safeParse(merged).error?.issues ?? [];
    if (issue) throw new FieldError(issue.path.join(), issue.message);

    const editedAt = capEditTime(context, edit.editedAt);
    const stamp = editedAt >= row.editedAt && { editedAt, clientId: edit.clientId };
    await db
      .update(practiceEntries)
      .set({ ...merged, ...stamp, clientIds: [...row.clientIds, edit.clientId] })
      .where(eq(practiceEntries.id, row.id));
  });
}

export function correctPractice(
  context: Context,
  userId: string,
  edit: Edit,
): Promise<StoredPracticeEntry> {
  const values = { ...edit, userId, editedAt: capEditTime(context, edit.editedAt) };
  return editEntry(context, userId, edit, ({ db }) =>
    db
      .insert(practiceEntries)
      .values(values)
      .onConflictDoUpdate({
        target: [practiceEntries.userId, practiceEntries.date],
        set: values,
        setWhere: isLaterEdit(practiceEntries),
      }),
  );
}

export function deletePractice(
  context: Context,
  userId: string,
  edit: EditStamp & { date: string },
): Promise<StoredPracticeEntry> {
  return correctPractice(context, userId, { ...edit, ...EMPTY_FIELDS });
}
