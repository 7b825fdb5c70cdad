import type { Bookmark, BookmarkInput, ScorePage } from '@ripieno/core/contracts/annotations';
import type { Page } from '@ripieno/core/contracts/common';
import { and, eq } from 'drizzle-orm';
import { type Context, type Member, runTransaction } from '../../context';
import { isLaterEdit } from '../../db/queries';
import { bookmarks } from '../../db/schema/annotations';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { capEditTime, claimClientId } from '../shared/operations';
import { buildSinglePage } from '../shared/pagination';
import { assertCanAnnotate } from './access';

export async function listBookmarks({ db }: Context, userId: string): Promise<Page<Bookmark>> {
  const rows = await db
    .select()
    .from(bookmarks)
    .where(eq(bookmarks.userId, userId))
    .orderBy(bookmarks.partScoreId, bookmarks.page);
  return buildSinglePage(
    rows.flatMap(({ name, ...row }) => (name === null ? [] : { ...row, name })),
  );
}

/** Resolves to the stored bookmark, which may be the result of a later edit. */
export function saveBookmark(
  context: Context,
  caller: Member,
  { partScoreId, page }: ScorePage,
  input: BookmarkInput,
): Promise<{ name: string | null }> {
  const { userId } = caller;
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    if (await claimClientId(transaction, userId, input.clientId)) {
      await assertCanAnnotate(transaction, caller, partScoreId);
      const edit = { ...input, editedAt: capEditTime(context, input.editedAt) };
      await db
        .insert(bookmarks)
        .values({ userId, partScoreId, page, ...edit })
        .onConflictDoUpdate({
          target: [bookmarks.userId, bookmarks.partScoreId, bookmarks.page],
          set: edit,
          setWhere: isLaterEdit(bookmarks),
        });
      await broadcastInvalidation(transaction, { userId }, ['annotations']);
    }

    const [row] = await db
      .select({ name: bookmarks.name })
      .from(bookmarks)
      .where(
        and(
          eq(bookmarks.userId, userId),
          eq(bookmarks.partScoreId, partScoreId),
          eq(bookmarks.page, page),
        ),
      );
    return row ?? { name: null };
  });
}
