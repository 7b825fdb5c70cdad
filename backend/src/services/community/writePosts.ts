import type { CommentInput, Post, PostInput } from '@ripieno/core/contracts/posts';
import { and, eq } from 'drizzle-orm';
import { type Context, runTransaction } from '../../context';
import { getOnlyRow } from '../../db/queries';
import { comments, posts } from '../../db/schema/community';
import { memberships } from '../../db/schema/memberships';
import type { MediaSource } from '../../media/mediaStore';
import { broadcastInvalidation } from '../../realtime/broadcast';
import { getUser } from '../accounts/profile';
import { storePicture } from '../files/pictures';
import { notifyOtherMembers, notifyUsers } from '../inbox/notifyUsers';
import { claimClientId } from '../shared/operations';
import { consumeThrottle, type Throttle } from '../shared/throttle';
import { lockContent } from './content';
import { getMatchingPost, getPost } from './readPosts';
import { assertFeedMember, isUnblocked } from './visibility';

const PHOTO_SIZE = { maxSide: 2048 };

const WRITING_THROTTLE: Throttle = {
  name: 'community',
  maxHits: 120,
  windowMinutes: 60,
  message: 'You have written a lot in the last hour. Try again later.',
};

async function notifyGroupOfPost(
  transaction: Context,
  groupId: string,
  { id, authorId, authorName, body }: Post,
): Promise<void> {
  await notifyOtherMembers(
    transaction,
    { authorId, filter: isUnblocked(authorId, memberships.userId) },
    {
      id,
      kind: 'post',
      groupId,
      subjectUserId: authorId,
      title: `${authorName} posted`,
      body,
      link: `/posts/${id}`,
    },
  );
  await broadcastInvalidation(transaction, { groupId }, ['posts']);
}

export async function createPost(
  context: Context,
  authorId: string,
  input: PostInput,
  photoSource?: MediaSource,
): Promise<Post> {
  const { groupId, clientId } = input;
  if (groupId) await assertFeedMember(context, authorId, groupId);
  const isThisPost = and(eq(posts.authorId, authorId), eq(posts.clientId, clientId));
  // A retry must not store its photo a second time.
  if ((await context.db.$count(posts, isThisPost)) > 0)
    return getMatchingPost(context, authorId, isThisPost);

  await consumeThrottle(context, WRITING_THROTTLE, authorId);
  const photo = photoSource && (await storePicture(context, 'postPhoto', photoSource, PHOTO_SIZE));
  return runTransaction(context, async (transaction) => {
    if (!(await claimClientId(transaction, authorId, clientId)))
      return getMatchingPost(transaction, authorId, isThisPost);
    await transaction.db.insert(posts).values({
      ...input,
      authorId,
      photoRef: photo?.fileRef,
      photoAspectRatio: photo && photo.width / photo.height,
      createdAt: context.clock.now(),
    });
    const post = await getMatchingPost(transaction, authorId, isThisPost);
    if (groupId) await notifyGroupOfPost(transaction, groupId, post);
    return post;
  });
}

export async function createComment(
  context: Context,
  authorId: string,
  postId: string,
  { body, clientId }: CommentInput,
): Promise<void> {
  await consumeThrottle(context, WRITING_THROTTLE, authorId);
  await runTransaction(context, async (transaction) => {
    await lockContent(transaction, { postId });
    const post = await getPost(transaction, authorId, postId);
    if (!(await claimClientId(transaction, authorId, clientId))) return;
    const { id } = getOnlyRow(
      await transaction.db
        .insert(comments)
        .values({ postId, authorId, body, createdAt: context.clock.now() })
        .returning({ id: comments.id }),
    );
    await broadcastInvalidation(
      transaction,
      post.groupId ? { groupId: post.groupId } : { userId: post.authorId },
      ['posts'],
    );
    if (post.authorId === authorId) return;

    const { displayName } = await getUser(transaction, authorId);
    await notifyUsers(transaction, [post.authorId], {
      id,
      kind: 'comment',
      groupId: post.groupId,
      subjectUserId: authorId,
      title: `${displayName} commented on your post`,
      body,
      link: `/posts/${postId}`,
    });
  });
}
