import type { Page, PageQuery } from '@ripieno/core/contracts/common';
import type { Comment, FeedQuery, Post } from '@ripieno/core/contracts/posts';
import { and, desc, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import { comments, posts } from '../../db/schema/community';
import { groups } from '../../db/schema/groups';
import { NotFoundError } from '../../errors';
import { buildPage, isAfterTimeCursor } from '../shared/pagination';
import { assertFeedMember, canReadPost, isContentVisibleTo } from './visibility';

const FEED_PAGE_SIZE = 20;
const COMMENT_PAGE_SIZE = 100;

export const authorColumns = { authorName: users.displayName, authorAvatarRef: users.avatarRef };

function buildTimelinePage<Row extends { id: string; createdAt: Date }>(
  rows: Row[],
  limit: number,
): Page<Omit<Row, 'createdAt'> & { createdAt: string }> {
  return buildPage(rows, limit, {
    toItem: (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
    toKeyset: (row) => [row.createdAt, row.id],
  });
}

async function selectPosts(
  { db }: Context,
  userId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<Page<Post>> {
  const rows = await db
    .select({
      ...getTableColumns(posts),
      ...authorColumns,
      groupName: groups.name,
      commentCount: db.$count(
        comments,
        and(eq(comments.postId, posts.id), isContentVisibleTo(userId, comments)),
      ),
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .leftJoin(groups, eq(groups.id, posts.groupId))
    .where(condition)
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(limit + 1);
  return buildTimelinePage(rows, limit);
}

export async function listPosts(
  context: Context,
  userId: string,
  { groupId, cursor, limit = FEED_PAGE_SIZE }: FeedQuery,
): Promise<Page<Post>> {
  if (groupId) await assertFeedMember(context, userId, groupId);
  const condition = and(
    groupId ? eq(posts.groupId, groupId) : isNull(posts.groupId),
    isContentVisibleTo(userId, posts),
    isAfterTimeCursor(cursor, [posts.createdAt, posts.id], 'desc'),
  );
  return selectPosts(context, userId, condition, limit);
}

export async function getMatchingPost(
  context: Context,
  userId: string,
  condition: SQL | undefined,
): Promise<Post> {
  const [post] = (await selectPosts(context, userId, and(condition, canReadPost(userId)), 1)).items;
  if (!post) throw new NotFoundError('post');
  return post;
}

export function getPost(context: Context, userId: string, postId: string): Promise<Post> {
  return getMatchingPost(context, userId, eq(posts.id, postId));
}

export async function listComments(
  context: Context,
  userId: string,
  postId: string,
  { cursor, limit = COMMENT_PAGE_SIZE }: PageQuery,
): Promise<Page<Comment>> {
  await getPost(context, userId, postId);
  const rows = await context.db
    .select({ ...getTableColumns(comments), ...authorColumns })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(
      and(
        eq(comments.postId, postId),
        isContentVisibleTo(userId, comments),
        isAfterTimeCursor(cursor, [comments.createdAt, comments.id], 'asc'),
      ),
    )
    .orderBy(comments.createdAt, comments.id)
    .limit(limit + 1);
  return buildTimelinePage(rows, limit);
}
