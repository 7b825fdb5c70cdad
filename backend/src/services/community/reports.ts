import type { Page } from '@ripieno/core/contracts/common';
import type {
  Report,
  ReportedContent,
  ReportReason,
  Review,
} from '@ripieno/core/contracts/moderation';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { users } from '../../db/schema/accounts';
import { comments, posts, reports } from '../../db/schema/community';
import { groups } from '../../db/schema/groups';
import { ForbiddenError, RuleError } from '../../errors';
import { type Content, deleteContent, deleteContentNotifications, lockContent } from './content';
import { authorColumns, getPost } from './readPosts';
import { canReview } from './visibility';
import { buildSinglePage } from '../shared/pagination';

const REPORTS_TO_HIDE = 3;
const MAX_REVIEW_ITEMS = 100;

const contentAuthorId = sql`coalesce(${comments.authorId}, ${posts.authorId})`;

async function setHidden({ db }: Context, { table, id }: Content, hidden: boolean): Promise<void> {
  await db.update(table).set({ hidden }).where(eq(table.id, id));
}

export function reportContent(context: Context, reporterId: string, report: Report): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    await getPost(transaction, reporterId, report.postId);
    const content = await lockContent(transaction, report);
    if (content.authorId === reporterId)
      throw new RuleError('own_content', 'You can delete what you wrote instead.');

    await db
      .insert(reports)
      .values({ ...report, reporterId, contentId: content.id })
      .onConflictDoNothing();
    if (
      (await db.$count(reports, and(eq(reports.contentId, content.id), reports.isOpen))) >=
      REPORTS_TO_HIDE
    ) {
      await setHidden(transaction, content, true);
      await deleteContentNotifications(transaction, content.id);
    }
  });
}

/** The content with open reports that `userId` may review, the most reported first. */
export async function listReportedContent(
  { db }: Context,
  userId: string,
  condition?: SQL,
): Promise<Page<ReportedContent>> {
  const rows = await db
    .select({
      post: posts,
      comment: comments,
      author: authorColumns,
      groupName: groups.name,
      reasons: sql<ReportReason[]>`json_agg(${reports.reason})`,
    })
    .from(reports)
    .innerJoin(posts, eq(posts.id, reports.postId))
    .leftJoin(comments, eq(comments.id, reports.commentId))
    .innerJoin(users, eq(users.id, contentAuthorId))
    .leftJoin(groups, eq(groups.id, posts.groupId))
    .where(and(reports.isOpen, canReview(userId, contentAuthorId), condition))
    .groupBy(posts.id, comments.id, users.id, groups.id)
    .orderBy(desc(sql`count(*)`), posts.createdAt)
    .limit(MAX_REVIEW_ITEMS);
  return buildSinglePage(
    rows.map(({ post, comment, author, ...details }) => ({
      ...post,
      ...(comment && { ...comment, photoRef: null }),
      ...author,
      ...details,
      postId: post.id,
      commentId: comment?.id ?? null,
      createdAt: (comment ?? post).createdAt.toISOString(),
    })),
  );
}

export async function reviewContent(
  context: Context,
  userId: string,
  { decision, ...contentId }: Review,
): Promise<void> {
  async function assertReviewable(transaction: Context, { id }: Content): Promise<void> {
    const { items } = await listReportedContent(transaction, userId, eq(reports.contentId, id));
    if (items.length === 0) throw new ForbiddenError('This is not waiting for your review.');
  }

  if (decision === 'remove') return deleteContent(context, contentId, assertReviewable);
  await runTransaction(context, async (transaction) => {
    const content = await lockContent(transaction, contentId);
    await assertReviewable(transaction, content);
    await setHidden(transaction, content, false);
    await transaction.db
      .update(reports)
      .set({ isOpen: false })
      .where(eq(reports.contentId, content.id));
  });
}
