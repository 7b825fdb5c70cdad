import type { ContentId } from '@ripieno/core/contracts/moderation';
import { and, eq, inArray } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { comments, posts } from '../../db/schema/community';
import { notifications } from '../../db/schema/inbox';
import { ForbiddenError, NotFoundError } from '../../errors';
import { deletePictures } from '../files/pictures';

/** A post or a comment. */
export interface Content {
  table: typeof posts | typeof comments;
  id: string;
  authorId: string;
  photoRef?: string | null;
}

/** Holds the post's row lock, which also serializes changes to its comments and reports. */
export async function lockContent(
  { db }: Context,
  { postId, commentId }: ContentId,
): Promise<Content> {
  const [post] = await db.select().from(posts).where(eq(posts.id, postId)).for('update');
  if (!post) throw new NotFoundError('post');
  if (!commentId) return { ...post, table: posts };

  const [comment] = await db
    .select()
    .from(comments)
    .where(and(eq(comments.id, commentId), eq(comments.postId, postId)));
  if (!comment) throw new NotFoundError('comment');
  return { ...comment, table: comments };
}

/** Inbox items quote the content, so they are deleted with it. Each has its content's id. */
export async function deleteContentNotifications(
  { db }: Context,
  contentId: string,
): Promise<void> {
  const commentIds = db
    .select({ id: comments.id })
    .from(comments)
    .where(eq(comments.postId, contentId));
  await db.delete(notifications).where(eq(notifications.id, contentId));
  await db.delete(notifications).where(inArray(notifications.id, commentIds));
}

/** Deletes the content, with its photo, once `assertAllowed` has passed under the lock. */
export async function deleteContent(
  context: Context,
  contentId: ContentId,
  assertAllowed: (transaction: Context, content: Content) => Promise<void> | void,
): Promise<void> {
  const { photoRef = null } = await runTransaction(context, async (transaction) => {
    const content = await lockContent(transaction, contentId);
    await assertAllowed(transaction, content);
    await deleteContentNotifications(transaction, content.id);
    await transaction.db.delete(content.table).where(eq(content.table.id, content.id));
    return content;
  });
  await deletePictures(context, [photoRef]);
}

export function deleteOwnContent(
  context: Context,
  userId: string,
  contentId: ContentId,
): Promise<void> {
  return deleteContent(context, contentId, (_transaction, { authorId }) => {
    if (authorId !== userId) throw new ForbiddenError('Only its author can delete this.');
  });
}
